import { Type } from 'typebox';
import { GRADERS } from '../cards.js';
import { Cents, choiceOf, Count, Flag, Id, nullable, Text, Time } from './basics.js';

export const CertDetails = Type.Object({
  player: Text,
  year: nullable(Count),
  setName: Text,
  variety: nullable(Text),
  cardNumber: nullable(Text),
  grade: Text,
  imageFront: nullable(Text),
  imageBack: nullable(Text),
});

export const CertPreview = Type.Object({
  grader: choiceOf(GRADERS),
  certNumber: Text,
  ...CertDetails.properties,
});

/** What an offer remembers of a card. */
export const CardSnapshot = Type.Object({
  id: Id,
  ownerId: Id,
  ...CertPreview.properties,
  lookupVerified: Flag,
  failedCheck: Flag,
  declaredValueCents: nullable(Cents),
});

export const Card = Type.Object({
  ...CardSnapshot.properties,
  ownerName: Text,
  tradeOpen: Flag,
  lockedTradeId: nullable(Id),
  createdAt: Time,
});
