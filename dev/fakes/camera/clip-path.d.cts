export function getClipPath(lensType: string): string;
