// Chooses and plays the next move: mostly a sensible one, and otherwise mischief or a clock jump.
import { DAY, HOUR, MINUTE } from '../../domain/time.js';
import { cardsOf, isClosed, isOnMarket, KEY_LIFETIME } from './state.js';
import { drawOffer, drawValue, offerable } from './terms.js';
import { tradeMoves } from './tradeMoves.js';
import { drawWeather } from './weather.js';

const TRADERS = 4;
const OPEN_TRADES = 3;
/** The least weight of a move whose goal has been played no times, and once. */
const RARE_GOAL_WEIGHTS = [25, 0.7];
const TRADE_COMMANDS = [
  ...['accept', 'counter', 'decline', 'withdraw', 'pay', 'come_back', 'track', 'view'],
  ...['receive', 'pass', 'fail', 'ship_out', 'complete', 'cancel', 'never_arrived', 'return'],
  'recopy_address',
];

const anyone = (model) => [...model.traders, model.operator, model.support];

function* marketMoves({ model, episode, dice, act }) {
  const traders = model.traders.filter(isOnMarket);
  if (traders.length < TRADERS) yield [100, null, episode.addTrader];
  for (const user of traders) {
    if (offerable(model, user).length >= 2) continue;
    const card = model.cards.find((each) => each.owner === user && !each.open && !each.lockedBy);
    const reopen = () =>
      act({ type: 'edit_card', actor: user, card, value: card.value ?? 100, open: true });
    yield [15, null, card ? reopen : () => episode.addCard(user, drawValue(dice))];
  }
  if (traders.length < 2 || model.cards.length === 0) return;

  const propose = (actor, recipient, percentSpoiled) =>
    act({
      type: 'propose',
      actor,
      recipient,
      ...drawOffer(model, dice, [actor, recipient], percentSpoiled),
    });
  const proposeSensibly = () => {
    const actor = dice.pick(traders);
    return propose(actor, dice.pick(traders.filter((user) => user !== actor)));
  };
  const isQuiet = model.trades.filter((trade) => !isClosed(trade)).length < OPEN_TRADES;
  yield [isQuiet ? 14 : 0.5, null, proposeSensibly];
  yield [1.5, null, () => propose(dice.pick(anyone(model)), dice.pick(anyone(model)), 60)];

  const touchCard = () => {
    const card = dice.pick(model.cards);
    return act({
      type: dice.percent(70) ? 'edit_card' : 'remove_card',
      actor: (dice.percent(80) && card.owner) || dice.pick(anyone(model)),
      card,
      value: dice.pick([card.value, drawValue(dice), null]),
      open: dice.percent(50),
    });
  };
  const saveEmail = () => {
    const actor = dice.pick(model.traders);
    const email = dice.percent(35) ? null : `${dice.below(9)}.${actor.id}@example.com`;
    return act({ type: 'save_email', actor, email });
  };
  yield [2, null, touchCard];
  yield [0.7, null, saveEmail];
  yield [0.25, 'deletion', () => act({ type: 'delete_account', actor: dice.pick(traders) })];
  yield [0.1, 'promotion', () => episode.setRole(dice.pick(traders), 'operator')];
}

/** Offers, revalues or removes a card that a trade has locked, or that a pending offer holds. */
function* contestedCardMoves({ model, dice, act }) {
  const held = model.trades.filter((trade) => !isClosed(trade)).flatMap(cardsOf);
  const contested = [...held, ...model.cards.filter((card) => card.lockedBy)];
  if (contested.length === 0) return;
  function contest() {
    const card = dice.pick(contested);
    const actor = dice.pick(model.traders.filter(isOnMarket)) ?? card.owner;
    const type = card.lockedBy ? dice.pick(['propose', 'edit_card', 'remove_card']) : 'propose';
    if (type !== 'propose') return act({ type, actor: card.owner, card, value: 100, open: true });
    const terms = { gives: [[], [card]], cashCents: 5000, payer: actor };
    return act({ type, actor, recipient: card.owner, terms });
  }
  yield [4, null, contest];
}

/** Any command, by anyone, on a trade in any state; and earlier commands sent again. */
function* mischief({ model, episode, dice, act }) {
  if (model.trades.length === 0) return;
  function anyCommand() {
    const trade = dice.pick(dice.percent(70) ? model.trades.slice(-5) : model.trades);
    const users = trade.sides.map((side) => side.user);
    const type = dice.pick(TRADE_COMMANDS);
    return act({
      type,
      trade,
      actor: dice.pick(dice.percent(70) ? [...users, model.operator] : anyone(model)),
      offer: dice.pick(trade.offers),
      side: dice.pick(trade.sides),
      card: dice.pick(dice.percent(80) ? cardsOf(trade) : model.cards),
      ...(type === 'counter' && drawOffer(model, dice, users)),
    });
  }
  yield [9, null, anyCommand];
  yield [5, null, () => act(model.sent.at(-1))];
  yield [3, null, () => act(dice.pick(model.sent.slice(-60)))];

  for (const trade of model.trades.filter((each) => !isClosed(each) && each.offers.length > 1)) {
    if (trade.agreed) continue;
    const [offer, current] = trade.offers.slice(-2);
    const actor = trade.sides.find((side) => side.user !== current.author).user;
    const acceptStale = async () => void (await act({ type: 'accept', actor, trade, offer }));
    yield [3, 'stale answer', acceptStale];
  }
  const orders = [...model.orders.values()].filter((order) => order.state !== 'paid');
  if (orders.length > 0) yield [0.7, null, () => episode.approve(dice.pick(orders.slice(-4)))];
}

/** In an order that no random id decides, so that a seed plays the same way each time. */
export function transfersOf(model, trade) {
  const placeOf = ({ kind, partyId, amountCents, state }) =>
    `${kind} ${trade.sides[0].user.id === partyId} ${amountCents} ${state}`;
  return model.stored.transfers
    .filter((row) => row.tradeId === trade.id && !row.replaced)
    .sort((a, b) => placeOf(a).localeCompare(placeOf(b)));
}

function* transferMoves({ model, episode, dice, weather, act }, trade, row) {
  const { id, kind, state, needsOperator, partyId } = row;
  if (needsOperator) {
    const settle = () =>
      act({
        type: 'settle',
        actor: dice.percent(90) ? model.operator : dice.pick(anyone(model)),
        trade,
        transferId: id,
        remedy: dice.percent(state === 'failed' ? 75 : 40) ? 'retry' : 'settled_outside',
        pendingEnds: dice.pick(['succeed', 'fail']),
      });
    yield [4, `settle ${kind} ${state}`, settle];
  }
  if (kind === 'payout' && needsOperator) {
    const actor = model.traders.find((user) => user.id === partyId);
    const email = `new.${partyId}@example.com`;
    yield [3, `new email ${state}`, () => act({ type: 'save_email', actor, email })];
  }
  if (state === 'open' && !needsOperator && model.keysSent.has(id)) {
    const left = model.keysSent.get(id).at + KEY_LIFETIME[kind] - model.now();
    const outliveKey = () =>
      episode.runWorker(Math.max(0, left), dice.percent(40) ? { down: true } : weather());
    yield [0.3, `outlive ${kind} key`, outliveKey];
  }
}

function* timeAndMoneyMoves(table) {
  const { model, episode, dice, weather } = table;
  const rows = model.stored.transfers;
  const isAny = (...states) => rows.some((row) => row.dueAt && states.includes(row.state));
  const work = (waits) => () => episode.runWorker(dice.pick(waits), weather());
  yield [isAny('open') ? 16 : 4, null, work([MINUTE, MINUTE, 2 * MINUTE, 5 * MINUTE, HOUR])];
  yield [0.5, null, () => episode.moveClock(dice.pick([MINUTE, HOUR, 3 * HOUR, DAY]))];
  yield [0.1, null, work([DAY, 31 * DAY, 46 * DAY, 181 * DAY])];
  if (episode.tap.hasStalled()) yield [2, null, episode.landStalled];
  if (isAny('pending', 'unclaimed')) {
    yield [3, null, () => episode.settleAtPayPal(dice.pick(['succeed', 'succeed', 'fail']))];
  }
  for (const trade of model.trades) {
    for (const row of transfersOf(model, trade)) yield* transferMoves(table, trade, row);
  }
}

/** `timesPlayed` counts goals over the whole run. */
export async function playMove(episode, dice, timesPlayed) {
  const { model } = episode;
  const weather = () => drawWeather(dice, episode.tap);
  const act = (command) => episode.command(command, weather());
  const isUnplayed = (goal) => goal !== null && !timesPlayed.has(goal);
  const table = { model, episode, dice, weather, act, isUnplayed };
  const moves = [
    ...marketMoves(table),
    ...model.trades.flatMap((trade) => [...tradeMoves(table, trade)]),
    ...contestedCardMoves(table),
    ...mischief(table),
    ...timeAndMoneyMoves(table),
  ];
  const leastWeight = (goal) => (goal && RARE_GOAL_WEIGHTS[timesPlayed.get(goal) ?? 0]) ?? 0;
  const [, goal, play] = dice.weighted(moves, (move) => Math.max(move[0], leastWeight(move[1])));
  const outcome = (await play()) ?? 'ok';
  if (outcome === 'ok') timesPlayed.set(goal, (timesPlayed.get(goal) ?? 0) + 1);
}
