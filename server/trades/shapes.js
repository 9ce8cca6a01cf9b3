import { Type } from 'typebox';
import { MAX_SIDE_CARDS } from '../../domain/trade/terms.js';
import {
  Address,
  CardSnapshot,
  Cents,
  Id,
  nullable,
  OptionalText,
  Text,
  Time,
} from '../http/shapes.js';

const CardIds = Type.Array(Id, { maxItems: MAX_SIDE_CARDS });
const Words = Type.Array(Text);

export const TERMS = {
  proposerCardIds: CardIds,
  recipientCardIds: CardIds,
  cashCents: Type.Integer({ default: 0 }),
  cashPayerId: Type.Optional(nullable(Id)),
  note: OptionalText,
};

export const PARCEL = { carrier: Text, tracking: Text };

const Offer = Type.Object({
  id: Id,
  tradeId: Id,
  authorId: Id,
  version: Type.Integer(),
  ...TERMS,
  cards: Type.Array(CardSnapshot),
  createdAt: Time,
});

const Party = Type.Object({
  id: Id,
  displayName: Text,
  insuredCents: Cents,
  paid: Type.Boolean(),
  custody: Text,
  packageCode: nullable(Text),
  shipAddress: nullable(Address),
  hubActions: Words,
  ticketId: nullable(Id),
});

export const TradeSummary = Type.Object({
  id: Id,
  proposerId: Id,
  recipientId: Id,
  status: Text,
  revision: Type.Integer(),
  currentOfferId: Id,
  currentOffer: Offer,
  dueAt: nullable(Time),
  updatedAt: Time,
  parties: Type.Array(Party),
  actions: Words,
  waitingOn: Type.Array(Id),
  tab: nullable(Text),
  hubStep: nullable(Text),
  hubSince: nullable(Time),
  endReason: nullable(Text),
  endNote: nullable(Text),
  labelCostCents: Cents,
});

const Payment = Type.Object({
  id: Id,
  tradeId: Id,
  payerId: Id,
  amountCents: Cents,
  kind: Text,
  providerOrderId: Text,
  status: Text,
});

const Transfer = Type.Object({
  id: Id,
  kind: Text,
  partyId: Id,
  amountCents: Cents,
  state: Text,
  providerId: nullable(Text),
  problem: nullable(Text),
  note: nullable(Text),
  remedies: Words,
});

const Shipment = Type.Object({
  id: Id,
  tradeId: Id,
  direction: Text,
  partyId: Id,
  isReturn: Type.Boolean(),
  carrier: nullable(Text),
  tracking: nullable(Text),
  insuredCents: Cents,
  receivedAt: nullable(Time),
});

export const Trade = Type.Object({
  ...TradeSummary.properties,
  offers: Type.Array(Offer),
  timeline: Type.Array(Type.Object({ event: Text, status: Text, partyId: nullable(Id), at: Time })),
  payments: Type.Array(Payment),
  transfers: Type.Array(Transfer),
  shipments: Type.Array(Shipment),
  authChecks: Type.Array(
    Type.Object({ id: Id, tradeId: Id, cardId: Id, result: Text, note: Text, checkedAt: Time }),
  ),
  hubAddress: nullable(Address),
});
