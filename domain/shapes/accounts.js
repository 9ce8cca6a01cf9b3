import { Type } from 'typebox';
import { GRADERS } from '../certs.js';
import { NOTIFICATION_GROUPS } from '../notifications.js';
import { ROLES } from '../profile.js';
import { choiceOf, Id, noted, nullable, Text, Time } from './basics.js';

export const Address = Type.Object({
  name: Text,
  line1: Text,
  line2: nullable(Text),
  city: Text,
  region: Text,
  postal: Text,
  country: Text,
});

export const User = Type.Object({
  id: Id,
  displayName: noted('Null until the first-time form is saved', nullable(Text)),
  role: choiceOf(ROLES),
  shipAddress: nullable(Address),
  payoutEmail: nullable(Text),
  termsAcceptedAt: nullable(Time),
  mutedGroups: Type.Array(choiceOf(NOTIFICATION_GROUPS), {
    maxItems: 20,
    description: 'These never show as unread',
  }),
  createdAt: Time,
  deletionRequestedAt: nullable(Time),
  purgeAt: noted('The earliest time at which the data goes', nullable(Time)),
});

/** What any trader may know of another. */
export const Trader = Type.Object({ id: Id, displayName: Text, joinedAt: Time });

export const SignedIn = Type.Object({
  accessToken: Text,
  refreshToken: Text,
  sessionId: noted('Ends this sign-in, and can do nothing else', Id),
  user: User,
});

export const Config = Type.Object({
  termsUrl: Text,
  cashFeePercent: noted('The fee on cash that a new trade gets', Type.Number()),
  lookupGraders: noted('Those whose certs can be looked up', Type.Array(choiceOf(GRADERS))),
  demo: noted(
    'What to tell someone trying the demo',
    nullable(Type.Object({ notice: Text, certHint: Text })),
  ),
});
