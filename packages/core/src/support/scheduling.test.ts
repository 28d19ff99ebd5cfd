import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sortSliced } from './scheduling';

it('sorts by ascending key, and keeps the order of items with equal keys', async () => {
  const keyArbitrary = fc.oneof(fc.constantFrom(-0, 0, 1), fc.maxSafeInteger());
  await fc.assert(
    fc.asyncProperty(fc.array(keyArbitrary), async (keys) => {
      const items = keys.map((key, index) => ({ key, index }));
      const expected = [...items].sort((left, right) => left.key - right.key);
      expect(await sortSliced(items, ({ key }) => key)).toEqual(expected);
    }),
    { seed: 1 },
  );
});
