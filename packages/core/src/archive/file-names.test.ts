import fc from 'fast-check';
import { expect, it } from 'vitest';
import { resourceTypeSchema } from '../model/media';
import { getPathKey } from '../support/paths';
import { addClashSuffix, getAssetStem, getResourcePath, getStemPath } from './file-names';
import { archivePathSchema } from './manifest-entry';

const FRAGMENTS = [
  '.',
  ' ',
  '/',
  '\\',
  '..',
  '_edited',
  '_1',
  'CON',
  'com1',
  'LPT²',
  '.JPG',
  '\0',
  '\ud800',
  ':',
  'e\u0301',
  '写'.repeat(90),
];

const filenameArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'binary', maxLength: 3 })), {
    maxLength: 6,
  })
  .map((fragments) => fragments.join(''));

const placementArbitrary = fc
  .record({
    primaryFilename: filenameArbitrary,
    filename: filenameArbitrary,
    type: fc.constantFrom(...resourceTypeSchema.options),
    clashIndex: fc.nat(2),
    version: fc.integer({ min: 1, max: 3 }),
  })
  .map(({ primaryFilename, clashIndex, version, ...resource }) => {
    const stem = addClashSuffix(getAssetStem(primaryFilename), clashIndex);
    return { stem, name: getResourcePath(stem, resource, version) };
  });

function checkPlacements(check: (placement: { stem: string; name: string }) => void) {
  fc.assert(fc.property(placementArbitrary, check), { seed: 1, numRuns: 1000 });
}

it('gives any resource a visible name that exFAT, Windows and the manifest accept', () => {
  checkPlacements(({ name }) => {
    expect(name).not.toMatch(/[\p{Cc}\p{Cs}"*/:<>?\\|]|^[. ]|[. ]$/u);
    expect(name).not.toMatch(/^(CON|PRN|AUX|NUL|(COM|LPT)[\d¹²³])(\.|$)/i);
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    expect(archivePathSchema.safeParse(`Media/${name}`).success).toBe(true);
  });
});

it("finds an asset's stem again in the name of any of its resources", () => {
  checkPlacements(({ stem, name }) => {
    expect(getStemPath(name)).toBe(stem);
  });
});

it.each([
  ['img.jpg', 'IMG.JPG'],
  ['caf\u00e9', 'cafe\u0301'],
  ['ß', 'ẞ'],
  ['ς', 'σ'],
])('treats %s and %s as one name', (left, right) => {
  expect(getPathKey(left)).toBe(getPathKey(right));
});
