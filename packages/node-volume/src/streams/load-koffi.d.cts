import type koffi from 'koffi';

export function loadKoffi(): Pick<typeof koffi, 'load' | 'errno'>;
