import { newParcel } from '../../../testkit/trading.js';
import {
  cardsOf,
  enter,
  feeOf,
  INBOUND,
  moveOn,
  otherSide,
  owe,
  sideOf,
  UNWOUND,
  unwind,
} from '../state.js';

/** An operator's step. `isDue` gets the status, the side that the step names, and the trade. */
const hubStep = (request, isDue, apply) => ({
  role: 'operator',
  request,
  refusals: ({ actor, trade, side }, status) => ({
    forbidden: sideOf(trade, actor),
    wrong_state: !isDue(status, side, trade),
  }),
  apply,
});

const post =
  (path, bodyOf = () => undefined) =>
  (command) => ['POST', `/trades/${command.trade.id}/${path}`, bodyOf(command)];

const party = ({ side }) => ({ partyId: side.user.id });

const check = (result, apply) => ({
  role: 'operator',
  request: ({ trade, card }) => [
    'POST',
    '/auth-checks',
    { tradeId: trade.id, cardId: card.id, result, note: 'Seen' },
  ],
  refusals: ({ actor, trade, card }, status) => ({
    forbidden: sideOf(trade, actor),
    wrong_state: status !== 'authenticating',
    invalid: !cardsOf(trade).includes(card),
  }),
  apply,
});

const giveBack =
  (custody) =>
  (_model, { trade, side }) => {
    side.custody = custody;
    for (const card of side.cards) {
      if (card.lockedBy === trade) Object.assign(card, { lockedBy: null, open: false });
    }
  };

export const PARCEL_COMMANDS = {
  track: {
    request: ({ trade }) => ['POST', '/shipments', { tradeId: trade.id, ...newParcel() }],
    refusals: ({ actor, trade }, status) => ({
      forbidden: !sideOf(trade, actor),
      wrong_state:
        !INBOUND.includes(status) ||
        !['with_sender', 'tracked'].includes(sideOf(trade, actor)?.custody),
    }),
    apply(model, { actor, trade }) {
      sideOf(trade, actor).custody = 'tracked';
      moveOn(model, trade);
    },
  },

  receive: hubStep(
    post('receive', party),
    (status, { custody }) =>
      [...INBOUND, 'cancelled'].includes(status) &&
      ['with_sender', 'tracked', 'never_arrived'].includes(custody),
    (model, { trade, side }) => {
      side.custody = 'at_hub';
      moveOn(model, trade);
    },
  ),

  pass: check('pass', (_model, { trade, card }) => trade.passed.add(card)),

  fail: check('fail', (model, { trade }) => unwind(model, trade, 'failed_auth')),

  ship_out: {
    ...hubStep(
      post('ship-out', ({ trade }) => ({
        packages: trade.sides
          .filter((side) => otherSide(trade, side).cards.length > 0)
          .map((side) => ({ ...party({ side }), ...newParcel() })),
      })),
      (status, _side, trade) =>
        status === 'authenticating' &&
        cardsOf(trade).every((card) => trade.passed.has(card)) &&
        !trade.sides.some((side) => side.paidOrder.reversed),
      (model, { trade }) => {
        for (const side of trade.sides) if (side.cards.length > 0) side.custody = 'forwarded';
        enter(model, trade, 'shipping_out');
      },
    ),
    needs: 'readCapture',
  },

  complete: hubStep(
    post('complete'),
    (status) => status === 'shipping_out',
    (model, { trade }) => {
      enter(model, trade, 'completed');
      for (const side of trade.sides) {
        const other = otherSide(trade, side);
        const arrival = { owner: other.user, lockedBy: null, open: false };
        for (const card of side.cards) Object.assign(card, arrival);
        trade.keptCents += feeOf(side);
        owe(trade, 'payout', other, side.cashCents);
      }
    },
  ),

  cancel: hubStep(
    post('cancel', () => ({ reason: 'Asked by both' })),
    (status) => ['awaiting_payment', ...INBOUND, 'authenticating'].includes(status),
    (model, { trade }) => unwind(model, trade, 'cancelled'),
  ),

  never_arrived: hubStep(
    post('never-arrived', party),
    (status, { custody }) => status === 'cancelled' && custody === 'tracked',
    giveBack('never_arrived'),
  ),

  return: hubStep(
    post('return', (command) => ({ ...party(command), ...newParcel() })),
    (status, { custody }) => UNWOUND.includes(status) && custody === 'at_hub',
    giveBack('returned'),
  ),

  recopy_address: hubStep(
    post('recopy-address', party),
    (status, side) => side.asked && !side.user.purged && mayGetParcel(status, side),
    () => {},
  ),
};

export function mayGetParcel(status, { custody }) {
  if (UNWOUND.includes(status)) return ['tracked', 'at_hub'].includes(custody);
  return [...INBOUND, 'authenticating'].includes(status);
}
