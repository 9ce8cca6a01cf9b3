// Schemas say what shape a value has. What it may contain is a rule in domain/.
import { Type } from 'typebox';
import { GRADERS, MAX_SEARCH_LENGTH } from '../../domain/cards.js';

/** @import { Static, TSchema, TUnsafe } from 'typebox' */
/** @import * as Fastify from 'fastify' */

/**
 * @typedef {Fastify.FastifyInstance<Fastify.RawServerDefault, Fastify.RawRequestDefaultExpression, Fastify.RawReplyDefaultExpression,
 *   Fastify.FastifyBaseLogger, import('@fastify/type-provider-typebox').TypeBoxTypeProvider>} App
 * @typedef {(app: App, context: import('../context.js').Context) => void} Routes
 */

/**
 * A list of types, unlike a union, is serialised without validating each value.
 * @template {TSchema} Schema
 * @param {Schema} schema
 * @returns {TUnsafe<Static<Schema> | null>}
 */
export function nullable(schema) {
  const plain = /** @type {{type: string, enum?: string[]}} */ (/** @type {unknown} */ (schema));
  const choices = plain.enum && { enum: [...plain.enum, null] };
  return Type.Unsafe({ ...plain, type: [plain.type, 'null'], ...choices });
}

/**
 * @template {string} Choice
 * @param {readonly Choice[]} choices
 * @returns {TUnsafe<Choice>}
 */
export const choiceOf = (choices) => Type.Unsafe({ type: 'string', enum: choices });

/**
 * @template {TSchema} Item
 * @param {Item} item
 */
export const pageOf = (item) => Type.Object({ items: Type.Array(item), nextPage: nullable(Text) });

export const Text = Type.String();
export const OptionalText = Type.Optional(nullable(Text));
export const Cents = Type.Integer();
export const Id = Type.String({ pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' });
export const IdParams = Type.Object({ id: Id });
export const PageToken = Type.Optional(Type.String({ pattern: '^[0-9]{1,16}$' }));
export const SearchText = Type.Optional(Type.String({ maxLength: MAX_SEARCH_LENGTH }));
export const NoContent = Type.Null({ description: 'Done' });
export const CreateHeaders = Type.Object({
  'idempotency-key': Type.Optional(Type.String({ maxLength: 200 })),
});

/** @type {TUnsafe<Date | string>} */
export const Time = Type.Unsafe({ type: 'string', format: 'date-time' });

export const Address = Type.Object({
  name: Text,
  line1: Text,
  line2: nullable(Text),
  city: Text,
  region: Text,
  postal: Text,
  country: Text,
});

export const CertPreview = Type.Object({
  grader: choiceOf(GRADERS),
  certNumber: Text,
  player: Text,
  year: nullable(Type.Integer()),
  setName: Text,
  variety: nullable(Text),
  cardNumber: nullable(Text),
  grade: Text,
  imageFront: nullable(Text),
  imageBack: nullable(Text),
});

export const CardSnapshot = Type.Object({
  id: Id,
  ownerId: Id,
  ...CertPreview.properties,
  lookupVerified: Type.Boolean(),
  failedCheck: Type.Boolean(),
  declaredValueCents: nullable(Cents),
});

export const Card = Type.Object({
  ...CardSnapshot.properties,
  ownerName: Text,
  tradeOpen: Type.Boolean(),
  lockedTradeId: nullable(Id),
  createdAt: Time,
});
