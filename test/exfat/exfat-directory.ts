export function getExfatDirectory(): string {
  const directory = process.env.PORTSIDE_EXFAT_DIRECTORY;
  if (!directory) throw new Error('PORTSIDE_EXFAT_DIRECTORY is unset: run `npm run test:exfat`');
  return directory;
}
