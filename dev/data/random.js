/** A seeded generator: equal seeds give equal sequences. */
export const createRandom = seed => {
  let state = seed;
  const getInteger = upperBound => {
    state = (state * 48271) % 2147483647;
    return state % upperBound;
  };
  const getHex = length => Array.from({length}, () => getInteger(16).toString(16)).join('');
  return {
    getInteger,
    pickItem: items => items[getInteger(items.length)],
    createId: () => [getHex(8), getHex(4), `4${getHex(3)}`, `8${getHex(3)}`, getHex(12)].join('-'),
  };
};
