import { Type } from 'typebox';
import { parseFields } from '../../domain/fields.js';
import { TRADE_TABS } from '../../domain/trade/statuses.js';
import { parseReason } from '../../domain/trade/terms.js';
import { callerOf, OPERATORS, TRADERS } from '../http/caller.js';
import {
  choiceOf,
  Id,
  IdParams,
  OptionalText,
  pageOf,
  PageToken,
  SearchText,
  Text,
} from '../http/shapes.js';
import { checkCard } from './authentication.js';
import { command } from './change.js';
import { commandRoutes } from './commandRoute.js';
import { listHubTrades, listTrades } from './lists.js';
import { answer, counter, propose } from './offers.js';
import { enterTracking, receivePackage, recopyAddress, shipReturn } from './parcels.js';
import { PARCEL, TERMS, Trade, TradeSummary } from './shapes.js';
import { viewTrade } from './view.js';

/** @type {import('../http/shapes.js').Routes} */
export function tradeRoutes(app, context) {
  app.get(
    '/trades',
    {
      schema: {
        summary: 'Your trades, latest activity first',
        querystring: Type.Object({ tab: Type.Optional(choiceOf(TRADE_TABS)), page: PageToken }),
        response: { 200: pageOf(TradeSummary) },
      },
    },
    (request) => listTrades(context, callerOf(request), request.query),
  );

  app.get(
    '/trades/:id',
    {
      schema: {
        summary: 'One trade, with its history',
        params: IdParams,
        response: { 200: Trade },
      },
    },
    (request) => viewTrade(context, callerOf(request), request.params.id),
  );

  const post = commandRoutes(app, context);
  const offering = {
    access: { ...TRADERS, limit: /** @type {const} */ ('message') },
    creates: true,
  };
  post(
    '/trades',
    { summary: 'Propose a trade', ...offering, body: { recipientId: Id, ...TERMS } },
    (actor, body) => propose(context, actor, body),
  );
  post(
    '/offers',
    {
      summary: 'Counter the current offer',
      ...offering,
      body: { tradeId: Id, replacesOfferId: Id, ...TERMS },
    },
    (actor, body) => counter(context, actor, body),
  );
  for (const type of /** @type {const} */ (['accept', 'decline', 'withdraw'])) {
    post(
      `/offers/:id/${type}`,
      { summary: `Answer this offer: ${type}`, access: TRADERS },
      (actor, _body, id) => answer(context, actor, id, type),
    );
  }
  post(
    '/shipments',
    { summary: 'Enter or correct your tracking', body: { tradeId: Id, ...PARCEL } },
    (actor, body) => enterTracking(context, actor, body),
  );
}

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
    result: choiceOf(/** @type {const} */ (['pass', 'fail'])),
    note: OptionalText,
  };
  post(
    '/trades/:id/receive',
    { summary: "Receive a party's package", access, body: party },
    (actor, { partyId }, id) => receivePackage(context, actor, id, partyId),
  );
  post(
    '/auth-checks',
    { summary: 'Pass a card, or fail it with a note', access, body: check },
    (actor, body) => checkCard(context, actor, body),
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
    (actor, body, id) => shipReturn(context, actor, id, body),
  );
  post(
    '/trades/:id/never-arrived',
    { summary: 'Record that a package never came', access, body: party },
    (actor, { partyId }, id) => command(context, id, { type: 'never_arrived', actor, partyId }),
  );
  post(
    '/trades/:id/recopy-address',
    { summary: "Copy a party's address again, as their ticket asks", access, body: party },
    (actor, { partyId }, id) => recopyAddress(context, actor, id, partyId),
  );
}
