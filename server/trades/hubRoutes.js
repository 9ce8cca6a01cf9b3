import { Type } from 'typebox';
import { parseFields } from '../../domain/fields.js';
import { Id, pageOf, Text } from '../../domain/shapes/basics.js';
import { Remedy } from '../../domain/shapes/money.js';
import { AuthCheck, TradeSummary } from '../../domain/shapes/trades.js';
import { parseReason } from '../../domain/trade/terms.js';
import { callerOf, OPERATORS } from '../http/caller.js';
import { OptionalText, PageToken, PARCEL, SearchText } from '../http/shapes.js';
import { recopyAddress } from './addresses.js';
import { checkCard } from './authentication.js';
import { command } from './change.js';
import { commandRoutes } from './commandRoute.js';
import { listHubTrades } from './lists.js';
import { receivePackage, shipOne, shipOut, undoReceipt } from './parcels.js';
import { settleTransfer } from './paying.js';

/** @type {import('../http/shapes.js').Routes} */
export function hubRoutes(app, context) {
  const access = OPERATORS;
  app.get(
    '/hub/trades',
    {
      config: access,
      schema: {
        summary: 'The queue, oldest first, or a search by package code, tracking number or cert',
        querystring: Type.Object({ q: SearchText, page: PageToken }),
        response: { 200: pageOf(TradeSummary) },
      },
    },
    (request) => listHubTrades(context, callerOf(request), request.query),
  );

  const post = commandRoutes(app, context);
  const party = { partyId: Id };
  const check = {
    tradeId: Id,
    cardId: Id,
    result: AuthCheck.properties.result,
    note: OptionalText,
  };
  post(
    '/trades/:id/receive',
    { summary: "Receive a party's package", access, body: party },
    (actor, { partyId }, id) => receivePackage(context, actor, id, partyId),
  );
  post(
    '/trades/:id/undo-receive',
    { summary: 'Undo a receipt, until a card is checked', access, body: party },
    (actor, { partyId }, id) => undoReceipt(context, actor, id, partyId),
  );
  post(
    '/auth-checks',
    { summary: 'Pass a card, or fail it with a note', access, body: check },
    (actor, body) => checkCard(context, actor, body),
  );
  post(
    '/trades/:id/ship-out',
    {
      summary: 'Ship every parcel, if the payments still stand',
      access,
      body: { packages: Type.Array(Type.Object({ ...party, ...PARCEL }), { maxItems: 20 }) },
    },
    (actor, { packages }, id) => shipOut(context, actor, id, packages),
  );
  post(
    '/trades/:id/correct-tracking',
    {
      summary: 'Correct the tracking of a parcel to a party',
      access,
      body: { ...party, ...PARCEL },
    },
    (actor, body, id) => shipOne(context, actor, id, 'correct_tracking', body),
  );
  post(
    '/trades/:id/complete',
    { summary: 'Confirm delivery: cards change owner and cash is paid out', access },
    (actor, _body, id) => command(context, id, { type: 'complete', actor }),
  );
  post(
    '/trades/:id/cancel',
    { summary: 'Cancel and refund', access, body: { reason: Text } },
    (actor, body, id) => {
      const { reason } = parseFields({ reason: () => parseReason(body.reason) });
      return command(context, id, { type: 'cancel', actor, note: reason });
    },
  );
  post(
    '/trades/:id/return',
    { summary: "Ship a party's cards back", access, body: { ...party, ...PARCEL } },
    (actor, body, id) => shipOne(context, actor, id, 'return', body),
  );
  post(
    '/trades/:id/never-arrived',
    { summary: 'Record that a package never came', access, body: party },
    (actor, { partyId }, id) => command(context, id, { type: 'never_arrived', actor, partyId }),
  );
  post(
    '/trades/:id/unclaimed',
    { summary: 'Record that a package has no address to go back to', access, body: party },
    (actor, { partyId }, id) => command(context, id, { type: 'unclaimed', actor, partyId }),
  );
  post(
    '/trades/:id/settle',
    {
      summary: 'Apply one of the remedies that a transfer lists',
      access,
      body: { transferId: Id, remedy: Remedy, note: OptionalText },
    },
    (actor, body, id) => settleTransfer(context, actor, id, body),
  );
  post(
    '/trades/:id/recopy-address',
    { summary: "Copy a party's address again, as their ticket asks", access, body: party },
    (actor, { partyId }, id) => recopyAddress(context, actor, id, partyId),
  );
}
