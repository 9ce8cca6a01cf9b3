import fc from 'fast-check';

/** Choices that depend on the model's state, drawn from fast-check's seeded `fc.gen()`. */
export function diceOn(generate) {
  const below = (limit) => generate(fc.nat) % limit;
  return {
    below,
    percent: (chance) => below(100) < chance,
    pick: (items) => items[below(items.length || 1)],

    weighted(items, weightOf) {
      const weights = items.map(weightOf);
      let left = (below(1e6) / 1e6) * weights.reduce((total, weight) => total + weight, 0);
      return items.find((_item, index) => (left -= weights[index]) < 0);
    },
  };
}
