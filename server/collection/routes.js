import { Type } from 'typebox';
import { CARD_PAGE_SIZES, parseCert } from '../../domain/cards.js';
import { Cents, choiceOf, Id, nullable, pageOf, Text } from '../../domain/shapes/basics.js';
import { Card, CertPreview } from '../../domain/shapes/cards.js';
import { listCollection, listFeed } from '../cards/lists.js';
import { lookUpFreeCert, lookupUnavailable } from '../cards/lookup.js';
import { callerOf, creatorOf, TRADERS } from '../http/caller.js';
import {
  CreateHeaders,
  IdParams,
  NoContent,
  OptionalText,
  PageToken,
  SearchText,
} from '../http/shapes.js';
import { addCard, editCard, readCard, removeCard } from './collection.js';

const CERT = { grader: Text, certNumber: Text };
const LIST = { q: SearchText, page: PageToken, size: Type.Optional(choiceOf(CARD_PAGE_SIZES)) };
const LISTING = {
  declaredValueCents: Type.Optional(nullable(Cents)),
  tradeOpen: Type.Optional(Type.Boolean()),
};
const ManualCard = Type.Object({
  player: Type.Optional(Text),
  year: Type.Optional(Type.Union([Type.Integer(), Text, Type.Null()])),
  setName: Type.Optional(Text),
  variety: OptionalText,
  cardNumber: OptionalText,
  grade: Type.Optional(Text),
});

/**
 * @param {import('fastify').FastifyReply} reply
 * @param {Promise<string>} json
 */
async function sendJson(reply, json) {
  const body = await json;
  await reply.type('application/json; charset=utf-8').send(body);
}

/** @type {import('../http/shapes.js').Routes} */
export function cardRoutes(app, context) {
  const spendsLookup = { ...TRADERS, limit: 'lookup' };

  app.get(
    '/certs/:grader/:certNumber',
    {
      config: spendsLookup,
      schema: {
        summary: "Preview the grader's record of a free cert",
        params: Type.Object(CERT),
        response: { 200: CertPreview },
      },
    },
    async (request) => {
      const cert = parseCert(request.params);
      const details = await lookUpFreeCert(context, cert, callerOf(request).id);
      if (!details) throw lookupUnavailable();
      return { ...cert, ...details };
    },
  );

  app.post(
    '/cards',
    {
      config: spendsLookup,
      schema: {
        summary: 'Add a card by its cert',
        headers: CreateHeaders,
        body: Type.Object({
          ...CERT,
          ...LISTING,
          manual: Type.Optional(ManualCard),
          manualOnly: Type.Optional(Type.Boolean()),
        }),
        response: { 200: Card },
      },
    },
    async (request) => {
      const owner = creatorOf(request);
      return readCard(context, owner.id, await addCard(context, owner, request.body));
    },
  );

  app.get(
    '/feed',
    {
      schema: {
        summary: "Other traders' open cards, newest first",
        querystring: Type.Object({ ...LIST }),
        response: { 200: pageOf(Card) },
      },
    },
    (request, reply) => sendJson(reply, listFeed(context, callerOf(request).id, request.query)),
  );

  app.get(
    '/cards',
    {
      schema: {
        summary: "Your cards, or another trader's open ones",
        querystring: Type.Object({ ownerId: Type.Optional(Id), ...LIST }),
        response: { 200: pageOf(Card) },
      },
    },
    (request, reply) =>
      sendJson(reply, listCollection(context, callerOf(request).id, request.query)),
  );

  app.get(
    '/cards/:id',
    { schema: { summary: 'One card', params: IdParams, response: { 200: Card } } },
    (request) => readCard(context, callerOf(request).id, request.params.id),
  );

  app.patch(
    '/cards/:id',
    {
      schema: {
        summary: "Change your card's value or toggle",
        params: IdParams,
        body: Type.Object(LISTING),
        response: { 200: Card },
      },
    },
    (request) => editCard(context, callerOf(request).id, request.params.id, request.body),
  );

  app.delete(
    '/cards/:id',
    {
      schema: {
        summary: 'Remove your card and free its cert',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await removeCard(context, callerOf(request).id, request.params.id);
      return reply.code(204).send(null);
    },
  );
}
