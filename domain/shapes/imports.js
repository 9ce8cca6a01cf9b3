import { Type } from 'typebox';
import { GRADERS } from '../certs.js';
import { ROW_STATUSES } from '../imports.js';
import { Cents, choiceOf, Count, Flag, Id, noted, nullable, Text, Time } from './basics.js';
import { CertDetails } from './cards.js';

export const ImportRow = Type.Object({
  place: noted('Tells apart the certs of one line', Type.Optional(Count)),
  line: noted('In the file, counted from 1', Count),
  status: choiceOf(ROW_STATUSES),
  grader: Type.Optional(choiceOf(GRADERS)),
  certNumber: Type.Optional(Text),
  message: Type.Optional(noted('Why it is skipped or at fault', Text)),
  details: Type.Optional(noted('As they will be saved', CertDetails)),
  declaredValueCents: Type.Optional(Cents),
  cardId: Type.Optional(noted('Once it has been added', Id)),
});

export const ImportQuestion = Type.Object({
  about: noted(
    'Send the file again, with a choice as this query parameter',
    choiceOf(['grader', 'sheet', 'certColumn', 'valueColumn']),
  ),
  text: Text,
  choices: Type.Array(Type.Object({ value: Text, label: Text })),
});

export const ImportSummary = Type.Object({
  id: Id,
  state: noted(
    'Rows that are still `waiting` when it is `done` are added as their lookups are answered',
    choiceOf(['preview', 'adding', 'done']),
  ),
  counts: Type.Object({
    ready: Count,
    waiting: Count,
    skipped: Count,
    fault: Count,
    added: noted('Of those that are ready', Count),
    valued: noted('Of those that are ready or waiting, how many could be opened to trade', Count),
  }),
  tradeOpen: Flag,
  createdAt: Time,
});

export const Import = Type.Object({
  ...ImportSummary.properties,
  question: nullable(ImportQuestion),
  valueColumns: noted('The columns that values come from', Type.Array(Text)),
  rows: Type.Array(ImportRow),
  nextPage: nullable(Text),
});
