// One table, with or without a header, as rows.
import { graderNamedIn, withoutGrader } from '../../domain/certs.js';
import { cleanLine } from '../../domain/fields.js';
import { MAX_IMPORT_ROWS, NO_COLUMN } from '../../domain/imports.js';
import { invalid, Refusal } from '../../domain/refusal.js';
import { findHeader, graderOfSheet, NO_HEADER, OWN_CERT_HEADING } from './columns.js';
import { isFilled, looksLikeCert, readRow } from './rows.js';

/** @import { Grader, ImportQuestion } from '../../domain/types.js' */
/** @import { Line, Table } from './cells.js' */
/** @import { Header } from './columns.js' */
/** @import { Outcome } from './rows.js' */

/** @typedef {{now: Date, grader?: Grader, sheet?: string, certColumn?: string, valueColumn?: string}} Answers */
/** @typedef {{rows: (Outcome & {line: number})[], question?: ImportQuestion, valueColumns?: string[]}} Reading */

const TOTAL = /^\s*((grand |sub)?totals?|sum):?\s*$/i;
export const SAMPLE = 200;
const MOST_CHOICES = 8;

/** @param {string} text */
export const labelOf = (text) => [...cleanLine(text.slice(0, 200))].slice(0, 40).join('');

/** @param {unknown[]} rows */
function requireRoomFor(rows) {
  if (rows.length <= MAX_IMPORT_ROWS) return;
  const limit = MAX_IMPORT_ROWS.toLocaleString('en-US');
  throw new Refusal('too_large', `That is more than ${limit} rows. Split it into smaller files.`);
}

/**
 * A pasted line is one cert, however it is spaced, or else several whole ones.
 * @param {Line} line
 */
function certsIn({ cells }) {
  const text = cells.filter(isFilled).join(' ');
  const parts = text.split(/[\s,;|]+/).filter(Boolean);
  const certs = parts.filter(looksLikeCert);
  const graders = parts.filter((part) => !certs.includes(part));
  const isList =
    certs.length > 1 && graders.every((part) => graderNamedIn(part) && part.length <= 4);
  if (!isList) return [text];
  let grader = '';
  return parts.flatMap((part) => {
    if (certs.includes(part)) return graderNamedIn(part) ? part : `${grader} ${part}`;
    grader = part;
    return [];
  });
}

/**
 * @param {Line[]} lines
 * @param {Answers} answers
 * @returns {Reading}
 */
function readList(lines, answers) {
  const certs = lines.flatMap((line) => certsIn(line).map((text) => ({ line: line.line, text })));
  requireRoomFor(certs);
  const rows = certs.map(({ line, text }) => ({
    line,
    ...readRow((field) => (field === 'cert' ? [text] : []), { ...answers, isOwnExport: false }),
  }));
  return { rows };
}

/**
 * @param {Line} line
 * @param {Header} header
 */
function faultOfShape({ cells, isBroken }, header) {
  const hasSwallowedLines = cells.length < header.cells.length && cells.join('').includes('\n');
  if (isBroken || hasSwallowedLines)
    return 'A quote (") opens on this line and does not close on it.';
  if (header.line > 0 && cells.slice(header.cells.length).some(isFilled)) {
    return 'It has more cells than there are columns. Put quotes around any cell that holds a separator.';
  }
  return undefined;
}

/**
 * @param {Line[]} lines Below the header.
 * @param {Header} header
 * @param {Answers} answers
 * @returns {Reading}
 */
function readSheet(lines, header, answers) {
  requireRoomFor(lines);
  /** @type {(about: ImportQuestion['about'], text: string, indexes: number[]) => ImportQuestion} */
  const askForColumn = (about, text, indexes) => ({
    about,
    text,
    choices: indexes.slice(0, MOST_CHOICES).map((index) => {
      const example = lines.find(({ cells }) => isFilled(cells[index]))?.cells[index] ?? '';
      const name = labelOf(header.cells[index] ?? '') || `Column ${index + 1}`;
      return {
        value: String(index + 1),
        label: about === 'certColumn' ? `${name}: ${labelOf(example)}` : name,
      };
    }),
  });

  const named = header.columns.cert;
  const cert = answers.certColumn ? [Number(answers.certColumn) - 1] : named;
  if (cert.length !== 1) {
    const sample = lines.slice(0, SAMPLE).map(({ cells }) => cells.slice(0, SAMPLE));
    const holdCerts = sample.flatMap((cells) =>
      cells.flatMap((cell, index) => (looksLikeCert(cell) ? index : [])),
    );
    const candidates =
      named.length > 0 ? named : [...new Set(holdCerts)].sort((one, other) => one - other);
    if (candidates.length === 0) {
      throw invalid('No column holds cert numbers. Give the sheet a column named "Cert number".');
    }
    const question = askForColumn('certColumn', 'Which column holds the cert numbers?', candidates);
    const message = 'It is not clear which column holds its cert number.';
    return { question, rows: lines.map(({ line }) => ({ line, status: 'fault', message })) };
  }

  const { valueColumn } = answers;
  const chosenValue = valueColumn === NO_COLUMN ? [] : [Number(valueColumn) - 1];
  const columns = { ...header.columns, cert, ...(valueColumn && { value: chosenValue }) };
  const certHeading = header.cells[cert[0]]?.trim().toLowerCase();
  const sheet = {
    now: answers.now,
    grader: graderOfSheet({ ...header, columns }) ?? answers.grader,
    isOwnExport: certHeading === OWN_CERT_HEADING.toLowerCase(),
  };
  const rows = lines
    .filter(({ cells }) => !certHeading || cells[cert[0]]?.trim().toLowerCase() !== certHeading)
    .map(({ line, cells, isBroken }) => {
      // The sum of a column of certs can look like one.
      if (TOTAL.test(cells[0] ?? '') && columns.setName[0] !== 0)
        return { line, status: /** @type {const} */ ('skipped'), message: 'A total.' };
      const message = faultOfShape({ line, cells, isBroken }, header);
      if (message) return { line, status: /** @type {const} */ ('fault'), message };
      /** @type {import('./rows.js').Cells} */
      const cellsOf = (field) => {
        const own = columns[field].filter((index) => field === 'cert' || index !== cert[0]);
        const filled = own.map((index) => cells[index]?.trim()).filter(isFilled);
        // Without a header, a cell that is only a grader's name is still that.
        return field === 'grader' && header.line === 0 ? cells.filter(isGraderName) : filled;
      };
      return { line, ...readRow(cellsOf, sheet) };
    });

  const isValueUnclear =
    !valueColumn && columns.value.length === 0 && columns.unclearValue.length > 0;
  const asked = askForColumn(
    'valueColumn',
    'Is one of these what the cards are worth now? Other traders see that value.',
    columns.unclearValue,
  );
  return {
    rows,
    valueColumns: columns.value.flatMap((index) => labelOf(header.cells[index] ?? '') || []),
    question: isValueUnclear
      ? {
          ...asked,
          choices: [...asked.choices, { value: NO_COLUMN, label: 'No, leave values empty' }],
        }
      : undefined,
  };
}

/** @param {string} cell */
function isGraderName(cell) {
  const grader = graderNamedIn(cell);
  return Boolean(grader && /^[\d. ]*$/.test(withoutGrader(cell, grader)));
}

/**
 * @param {Table} table
 * @param {Answers} answers
 */
export function readTable({ lines }, answers) {
  const header = findHeader(lines);
  if (header && (header.columns.cert.length > 0 || header.cells.filter(isFilled).length > 1)) {
    return readSheet(
      lines.filter(({ line }) => line > header.line),
      header,
      answers,
    );
  }
  const top = lines.slice(0, SAMPLE);
  const hasOtherCells = top.filter(
    (line) => line.cells.some(looksLikeCert) && !certsIn(line).every(looksLikeCert),
  );
  if (hasOtherCells.length * 2 < top.length) {
    // Words with no number but a year, above the first cert, are a title.
    const first = lines.findIndex(({ cells }) =>
      /\d/.test(cells.join('').replace(/\b(19|20)\d\d\b/g, '')),
    );
    return readList(lines.slice(Math.max(0, first)), answers);
  }
  // The lines above the first cert are a title, or headings that are not known.
  return readSheet(lines.slice(lines.indexOf(hasOtherCells[0])), NO_HEADER, answers);
}
