import { readGrade } from './grades.js';
import { numberingOf, traitsOf } from './traits.js';
import { cardNumberKey, plain, wordsIn } from './search/words.js';

/** @import { CertDetails } from './types.js' */
/** @typedef {Pick<CertDetails, 'player' | 'year' | 'setName' | 'variety' | 'cardNumber' | 'grade' | 'autograph' | 'serial'>} Label */

/** People and graders put these in or leave them out as they please. */
const FILLER = new Set(
  'jr sr ii iii iv the and of base set card rc rookie rookies parallel insert'.split(' '),
);

/** @param {string | null} text */
const namesIn = (text) =>
  wordsIn(plain(text ?? '').replace(/['.]/g, '')).filter((word) => !FILLER.has(word));

/** @type {(texts: (string | null)[]) => (word: string) => boolean} */
const isPartOf = (texts) => (word) => texts.flatMap(namesIn).join('').includes(word);

/** @type {<T>(one: T | null, other: T | null) => boolean} */
const agree = (one, other) => one === null || other === null || one === other;

/** @param {Label} card */
const numberOf = ({ cardNumber }) => cardNumber && cardNumberKey(plain(cardNumber));

/**
 * Whether the grader's record is the card that its owner described, however each worded it. The
 * record may say more, but a parallel or an autograph that only the owner names makes it another card.
 * @param {Label} typed
 * @param {Label} record
 */
export function isSameCard(typed, record) {
  const isInRecord = isPartOf([record.setName, record.variety, record.player]);
  const [grade, recorded] = [readGrade(typed.grade), readGrade(record.grade)];
  const set = namesIn(typed.setName);
  // A print run is seldom on the label.
  const parallel = namesIn(typed.variety).filter((word) => /[a-z]/.test(word));
  return (
    (namesIn(typed.player).every(isPartOf([record.player])) ||
      namesIn(record.player).every(isPartOf([typed.player]))) &&
    agree(typed.year, record.year) &&
    agree(numberOf(typed), numberOf(record)) &&
    grade.gradeNumber === recorded.gradeNumber &&
    grade.qualifier === recorded.qualifier &&
    agree(numberingOf(typed)?.run ?? null, numberingOf(record)?.run ?? null) &&
    !(typed.autograph && record.autograph === false) &&
    (!record.setName || set.length === 0 || set.some(isInRecord)) &&
    parallel.every(isInRecord)
  );
}

/**
 * The grader's record of a card, with what its owner knew and the grader does not say.
 * @param {CertDetails} typed
 * @param {CertDetails} record
 */
export function withRecord(typed, record) {
  const traits = traitsOf(record);
  const run = numberingOf(typed)?.run;
  const isSigned = traits.autograph || Boolean(typed.autograph);
  return {
    ...record,
    imageFront: record.imageFront ?? typed.imageFront,
    imageBack: record.imageBack ?? typed.imageBack,
    ...traits,
    sport: traits.sport ?? typed.sport ?? null,
    rookie: record.rookie ?? (traits.rookie || Boolean(typed.rookie)),
    autograph: isSigned,
    serial: traits.serial ?? typed.serial ?? (run && !numberingOf(record) ? `/${run}` : null),
  };
}
