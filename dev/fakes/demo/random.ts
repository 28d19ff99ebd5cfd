/** Returns a number from `min` up to, but not including, `max`. */
export type Random = (min: number, max: number) => number;

/** A linear congruential generator: equal seeds give equal sequences on every platform. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed + 1, 2_654_435_761) >>> 0;
  return (min, max) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  };
}

/** Returns the element at `index`, wrapping around at the end of `elements`. */
export function getCyclic<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index % elements.length];
  if (element === undefined) throw new RangeError('elements must not be empty');
  return element;
}
