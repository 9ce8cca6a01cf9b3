// What a file says, before the database is asked about any of it.
import { GRADERS, slabKey } from '../../domain/certs.js';
import { invalid } from '../../domain/refusal.js';
import { readTables } from './cells.js';
import { looksLikeCert } from './rows.js';
import { labelOf, readTable, SAMPLE } from './table.js';

/** @import { ImportQuestion, ImportRow } from '../../domain/types.js' */
/** @import { Table } from './cells.js' */
/** @import { Answers, Reading } from './table.js' */

/**
 * @param {Table[]} tables
 * @param {Answers} answers
 * @returns {Reading}
 */
function readChosenTable(tables, answers) {
  const filled = tables.filter(({ lines }) => lines.length > 0);
  const withCerts = filled.filter(({ lines }) =>
    lines.slice(0, SAMPLE).some(({ cells }) => cells.slice(0, SAMPLE).some(looksLikeCert)),
  );
  if (filled.length === 0) throw invalid('That sheet is empty.');
  if (withCerts.length < 2) return readTable(withCerts[0] ?? filled[0], answers);
  const chosen = withCerts[Number(answers.sheet) - 1];
  if (chosen) return readTable(chosen, answers);
  const choices = withCerts.map(({ name }, index) => ({
    value: String(index + 1),
    label: labelOf(name),
  }));
  const text = 'Several sheets hold certs. Which one do you want to import now?';
  return { rows: [], question: { about: 'sheet', text, choices: choices.slice(0, 50) } };
}

/**
 * @param {Buffer} bytes
 * @param {Answers} answers
 * @returns {Promise<{rows: ImportRow[], question: ImportQuestion | null, valueColumns: string[]}>}
 */
export async function understand(bytes, answers) {
  const { rows, question, valueColumns = [] } = readChosenTable(await readTables(bytes), answers);
  if (rows.length === 0 && !question)
    throw invalid('That sheet has headings, and no cards below them.');

  /** @type {Map<string, number>} */
  const firstLines = new Map();
  /** @type {(row: ImportRow) => ImportRow} */
  function withoutRepeats(row) {
    const { line, grader, certNumber, status } = row;
    if (!grader || !certNumber || status === 'fault') return row;
    const key = slabKey({ grader, certNumber });
    const first = firstLines.get(key);
    if (first)
      return { line, grader, certNumber, status: 'skipped', message: `A repeat of line ${first}.` };
    firstLines.set(key, line);
    return row;
  }

  /** @type {ImportQuestion} */
  const whichGrader = {
    about: 'grader',
    text: 'Some certs name no grader. Whose are they?',
    choices: GRADERS.map((grader) => ({ value: grader, label: grader })),
  };
  return {
    rows: rows.map(withoutRepeats),
    question: rows.some((row) => row.needsGrader) ? whichGrader : (question ?? null),
    valueColumns,
  };
}
