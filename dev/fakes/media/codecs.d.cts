import type sharp from 'sharp';

export function loadSharp(): typeof sharp;
