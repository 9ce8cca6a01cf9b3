// How a drawn slab shows what its label says.
import { isBlackLabel, readGrade } from '../../domain/grades.js';
import { slabColors } from './theme';

const { parallels, cards, labels } = slabColors;
const SHINY =
  /refractor|prizm|holo|foil|chrome|shimmer|sparkle|wave|ice|mojo|fractor|rainbow|atomic/i;
/** These name the card itself, and no other printing of it. */
const NO_PARALLEL =
  /^((star |rated |all-star )?rookie( card)?|rc|young guns|base( set)?|series \d)$/i;

/** @type {(text: string, choices: string[]) => string} */
function pickBy(text, choices) {
  const sum = [...text.toLowerCase()].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return choices[sum % choices.length];
}

/** @param {string} player */
export const colorOfPlayer = (player) => pickBy(player, cards);

/**
 * A parallel takes the colour that its name says. One that names none is silver if it shines.
 * @param {{variety: string | null}} card
 */
export function parallelOf({ variety }) {
  if (!variety || NO_PARALLEL.test(variety)) return undefined;
  const words = variety.toLowerCase().split(/[^a-z]+/);
  const named = Object.entries(parallels).find(([name]) => words.includes(name))?.[1];
  const shines = SHINY.test(variety);
  return {
    color: named ?? (shines ? parallels.silver : pickBy(variety, Object.values(parallels))),
    shines,
  };
}

/** @param {{grader: string, grade: string}} card */
export function labelColorsOf({ grader, grade }) {
  if (grader === 'BGS' && isBlackLabel(grade)) return labels.black;
  const isGold =
    grader === 'BGS' ? (readGrade(grade).gradeNumber ?? 0) >= 9.5 : /pristine|perfect/i.test(grade);
  return isGold ? labels.gold : labels.paper;
}
