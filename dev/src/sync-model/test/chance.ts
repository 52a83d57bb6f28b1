import {seededRandom} from '../../random';

/** Every choice of one run, fixed by its seed. */
export function createChance(seed) {
  const {pick: oneOf, whole} = seededRandom(seed);
  const below = limit => whole(0, limit - 1);
  return {
    below,
    oneOf,
    oneIn: count => below(count) === 0,
    weighted(weights) {
      let left = below(Object.values(weights).reduce((sum, one) => sum + one));
      return Object.keys(weights).find(name => (left -= weights[name]) < 0);
    },
  };
}
