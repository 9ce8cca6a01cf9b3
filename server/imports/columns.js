// Which column holds what. Any other column, such as a cost or a note, is never read.
import { graderNamedIn } from '../../domain/certs.js';
import { plain, wordsIn } from '../../domain/search/words.js';

/** @import { Line } from './cells.js' */

/** How many filled lines a header may be among. */
export const HEADER_WITHIN = 30;
export const OWN_CERT_HEADING = 'SlabTrade cert';

const GRADER = '(psa|bgs|sgc|cgc|beckett)';
const NUMBER = '(number|no|num|nr|id)';

/** Each field's headings. Where a sheet has several, the first listed that has a value counts. */
// prettier-ignore
const HEADINGS = {
  cert: [`((${GRADER}|slab|slabtrade|grading) )?cert(s|ificate|ification)?( (${NUMBER}s?|url|link))?`,
    `(slab( serial)?|${GRADER}) ${NUMBER}`, 'slab serial', 'certnumber'],
  grader: ['(professional )?grader', 'grade issuer', '(grading|grade|slab) (company|service|co)', 'graded by',
    'grading', 'company', 'tpg'],
  grade: [`(card |${GRADER} )?grade`, 'condition'],
  player: ['player( name| athlete)?', 'subject', 'athlete', 'name'],
  year: ['year', 'season', 'year manufactured'],
  setName: ['set( name)?', 'brand', 'product'],
  variety: ['(parallel )?variety', 'variation', 'parallel'],
  cardNumber: [`card ?${NUMBER}`, 'number', 'no'],
  sport: ['sport', 'category'],
  serial: [`serial( ${NUMBER}| numbered)?`, 'print run'],
  rookie: ['rookie( card)?', 'rc'],
  autograph: ['auto(graph(ed)?)?', 'signed'],
  autographGrade: ['auto(graph)? grade'],
  population: ['population', 'pop'],
  value: ['(my|declared) value', '(current |market |estimated |est |card )?value( usd)?', `(${GRADER} )?estimate`,
    '(current|asking|start|list|listing) price'],
  /** It may be what the card cost, so the user is asked. */
  unclearValue: ['(price|amount|worth|comps?)( usd)?'],
  status: ['(item |sold |sale )?status'],
  sold: ['sold( date| on)?', 'date sold'],
  psaOrder: ['after service'],
};

/** @typedef {keyof typeof HEADINGS} Field */

const PATTERNS = Object.entries(HEADINGS).map(([field, headings]) => ({
  field: /** @type {Field} */ (field),
  patterns: headings.map((heading) => new RegExp(`^(?:${heading})$`)),
}));

/**
 * eBay's headings are like "CD:Grade - (ID: 27502)".
 * @param {string} cell
 */
const headingOf = (cell) =>
  wordsIn(
    plain(cell.slice(0, 100))
      .replace(/^\W*[a-z]{1,3}:|\(id:.*/g, '')
      .replaceAll('#', ' number '),
  ).join(' ');

/** @param {Line} line */
function asHeader(line) {
  const headings = line.cells.slice(0, 500).map(headingOf);
  const entries = PATTERNS.map(({ field, patterns }) => [
    field,
    patterns.flatMap((pattern) =>
      headings.flatMap((heading, index) => (pattern.test(heading) ? index : [])),
    ),
  ]);
  const columns = /** @type {Record<Field, number[]>} */ (Object.fromEntries(entries));
  // A cert column outweighs all the others.
  const known = Object.values(columns).flat().length + (columns.cert.length > 0 ? 1000 : 0);
  return { ...line, columns, known };
}

/** @typedef {ReturnType<typeof asHeader>} Header */

/** For a sheet that has none. */
export const NO_HEADER = asHeader({ line: 0, cells: [] });

/**
 * The line near the top that names the most known columns.
 * @param {Line[]} lines
 */
export function findHeader(lines) {
  const [best] = lines
    .slice(0, HEADER_WITHIN)
    .map(asHeader)
    .sort((one, other) => other.known - one.known);
  return best?.known > 0 ? best : undefined;
}

/**
 * The grader of every row, where the sheet is that grader's own or its heading says so.
 * @param {Header} header
 */
export function graderOfSheet({ cells, columns }) {
  if (columns.psaOrder.length > 0) return 'PSA';
  return graderNamedIn([...columns.cert, ...columns.grade].map((index) => cells[index]).join(' '));
}
