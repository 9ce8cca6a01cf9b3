import { Readable } from 'node:stream';
import pLimit from 'p-limit';
import { Type } from 'typebox';
import { GRADERS } from '../../domain/certs.js';
import { oneOf, parseFields } from '../../domain/fields.js';
import { NO_COLUMN, ROW_STATUSES } from '../../domain/imports.js';
import { choiceOf, noted, Text } from '../../domain/shapes/basics.js';
import { Import, ImportSummary } from '../../domain/shapes/imports.js';
import { callerOf, TRADERS } from '../http/caller.js';
import { IdParams, NoContent, PageToken } from '../http/shapes.js';
import { withFileBodies, withUpload } from '../http/uploads.js';
import { nudge } from '../work/runner.js';
import { importJob } from './adding.js';
import { confirmImport } from './confirm.js';
import { stopImport } from './endings.js';
import { exportCards } from './export.js';
import { savePreview } from './preview.js';
import { createReader } from './reader.js';
import { listImports, viewImport } from './view.js';

const PLACE = '[1-9][0-9]{0,3}';
const Place = Type.Optional(Type.String({ pattern: `^${PLACE}$` }));
const response = { 200: Import };

/** @type {import('../http/shapes.js').Routes} */
export function importRoutes(app, context) {
  const reader = createReader();
  const inTurn = pLimit(1);
  app.addHook('onClose', reader.close);

  withFileBodies(app, (scope) =>
    scope.post(
      '/imports',
      {
        config: { ...TRADERS, limit: 'sheet' },
        schema: {
          summary: 'Preview the cards in pasted text, or in the bytes of a CSV, TSV or xlsx file',
          querystring: Type.Object({
            grader: noted('For rows that name none', Type.Optional(Text)),
            sheet: Place,
            certColumn: Place,
            valueColumn: Type.Optional(Type.String({ pattern: `^(${PLACE}|${NO_COLUMN})$` })),
          }),
          response,
        },
      },
      async (request) => {
        const { query } = request;
        const ownerId = callerOf(request).id;
        const { grader } = parseFields({
          grader: () => (query.grader ? oneOf(query.grader, GRADERS) : undefined),
        });
        const answers = { ...query, grader, now: context.now() };
        const id = await withUpload(request, 'sheet', inTurn, async (bytes) =>
          savePreview(context, ownerId, await reader.read(bytes, answers)),
        );
        return viewImport(context, ownerId, id);
      },
    ),
  );

  app.post(
    '/imports/:id/confirm',
    {
      schema: {
        summary: 'Add its cards',
        params: IdParams,
        body: Type.Object({ tradeOpen: Type.Optional(Type.Boolean()) }),
        response,
      },
    },
    async (request) => {
      const [ownerId, { id }] = [callerOf(request).id, request.params];
      await confirmImport(context, ownerId, id, request.body.tradeOpen);
      return viewImport(context, ownerId, id).finally(() => nudge(importJob));
    },
  );

  app.get(
    '/imports/:id',
    {
      schema: {
        summary: 'An import, and a page of its rows',
        params: IdParams,
        querystring: Type.Object({
          status: Type.Optional(choiceOf(ROW_STATUSES)),
          page: PageToken,
        }),
        response,
      },
    },
    (request) => viewImport(context, callerOf(request).id, request.params.id, request.query),
  );

  app.get(
    '/imports',
    {
      schema: {
        summary: 'Your latest confirmed imports',
        response: { 200: Type.Object({ items: Type.Array(ImportSummary) }) },
      },
    },
    async (request) => ({ items: await listImports(context, callerOf(request).id) }),
  );

  app.delete(
    '/imports/:id',
    {
      schema: {
        summary: 'Drop the rows that are not cards yet',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await stopImport(context, callerOf(request).id, request.params.id);
      return reply.code(204).send(null);
    },
  );

  app.get(
    '/cards/export',
    { config: { limit: 'sheet' }, schema: { summary: 'Your cards, as a CSV that imports back' } },
    (request, reply) =>
      reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="slabtrade-cards.csv"')
        .send(Readable.from(exportCards(context, callerOf(request).id))),
  );
}
