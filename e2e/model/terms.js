// Draws values and offers, with the edges of the fee, cash and insurance rules among them.
import { randomUUID } from 'node:crypto';

const VALUES = [100, 16_683, 16_684, 16_750, 20_000, 23_350, 24_999, 30_000, 2_500_000, 2_500_001];
const CASH = [100, 199, 1999, 8000, 1_000_000];

export const drawValue = (dice) =>
  dice.percent(60) ? dice.pick(VALUES) : 100 + dice.below(300_000);

export const offerable = (model, user) =>
  model.cards.filter((card) => card.owner === user && card.open && !card.lockedBy);

function drawSoundTerms(model, dice, users) {
  const payer = dice.percent(80) ? dice.pick(users) : undefined;
  const gives = users.map((user) => {
    const count = user === payer && dice.percent(35) ? 0 : dice.pick([1, 1, 1, 1, 2]);
    const cards = Array.from({ length: count }, () => dice.pick(offerable(model, user)));
    return [...new Set(cards)].filter(Boolean);
  });
  return { gives, payer, cashCents: payer ? dice.pick(CASH) : 0 };
}

/** Mostly breaks one rule. The model decides whether it did. */
function spoil(model, dice, users, terms) {
  const index = dice.below(2);
  const { gives } = terms;
  const add = (cards) => cards.length > 0 && gives[index].push(dice.pick(cards));
  const owned = model.cards.filter((card) => card.owner === users[index]);
  dice.pick([
    () => add(model.cards),
    () => add(gives[index]),
    () => add(owned.filter((card) => card.lockedBy)),
    () => add(owned.filter((card) => !card.open)),
    () => (gives[index] = owned.filter((card) => !card.lockedBy)),
    () => (gives[index] = []),
    () => (terms.cashCents = dice.pick([99, 1_000_001])),
    () => (terms.payer = dice.pick(model.traders)),
  ])();
}

/** The part of a proposal or a counter that carries its terms, and mostly an Idempotency-Key. */
export function drawOffer(model, dice, users, percentSpoiled = 12) {
  const terms = drawSoundTerms(model, dice, users);
  if (dice.percent(percentSpoiled)) spoil(model, dice, users, terms);
  return { terms, key: dice.percent(80) ? randomUUID() : undefined };
}
