// Real cards under made-up cert numbers and grades.

/** @import {CertDetails, Grader, Sport} from '../../domain/types.js' */

/** @typedef {[sport: Sport, year: number, setName: string, player: string, cardNumber: string, variety?: string]} CardLine */

export const FIRST_KNOWN_CERT = 12345600;
export const LAST_KNOWN_CERT = 12345699;
const GRIFFEY_CERT = 12345678;

/** @type {CardLine[]} */
const CARDS = [
  ['baseball', 1993, 'SP', 'Derek Jeter', '279', 'Foil'],
  ['basketball', 1996, 'Topps Chrome', 'Kobe Bryant', '138'],
  ['football', 1986, 'Topps', 'Jerry Rice', '161'],
  ['hockey', 1985, 'O-Pee-Chee', 'Mario Lemieux', '9'],
  ['baseball', 1982, 'Topps Traded', 'Cal Ripken Jr.', '98T'],
  ['basketball', 2018, 'Panini Prizm', 'Trae Young', '78', 'Silver'],
  ['football', 1984, 'Topps', 'John Elway', '63'],
  ['hockey', 2015, 'Upper Deck', 'Connor McDavid', '201', 'Young Guns'],
  ['baseball', 1983, 'Topps', 'Tony Gwynn', '482'],
  ['basketball', 1997, 'Topps Chrome', 'Tim Duncan', '115'],
  ['football', 2018, 'Panini Prizm', 'Josh Allen', '205'],
  ['baseball', 1990, 'Leaf', 'Frank Thomas', '300'],
  ['basketball', 1986, 'Fleer', 'Patrick Ewing', '32'],
  ['hockey', 1984, 'O-Pee-Chee', 'Steve Yzerman', '67'],
  ['baseball', 2017, 'Topps Chrome', 'Aaron Judge', '169', 'Refractor'],
  ['football', 1998, 'Topps Chrome', 'Randy Moss', '35'],
  ['basketball', 2019, 'Panini Prizm', 'Ja Morant', '249'],
  ['baseball', 1979, 'Topps', 'Ozzie Smith', '116'],
  ['hockey', 1990, 'O-Pee-Chee Premier', 'Jaromir Jagr', '50'],
  ['football', 2020, 'Panini Prizm', 'Justin Herbert', '325'],
  ['basketball', 1988, 'Fleer', 'Scottie Pippen', '20'],
  ['baseball', 2018, 'Topps Update', 'Juan Soto', 'US300'],
  ['baseball', 1984, 'Donruss', 'Don Mattingly', '248'],
];

/** @type {Record<Grader, string[]>} */
const GRADES = {
  PSA: ['GEM MT 10', 'MINT 9', 'NM-MT 8', 'MINT 9', 'NM 7', 'NM-MT 8 (OC)', 'AUTHENTIC'],
  BGS: ['9.5', '9', '8.5', 'Pristine 10', '9.5', 'Black Label'],
  SGC: ['10', '9.5', '9', '8', '7.5'],
  CGC: ['Gem Mint 10', 'Mint 9', 'Pristine 10', 'Mint+ 9.5'],
};

/** @type {(line: CardLine, grade: string) => CertDetails} */
export const certDetails = ([sport, year, setName, player, cardNumber, variety], grade) => ({
  player,
  year,
  setName,
  variety: variety ?? null,
  cardNumber,
  grade,
  imageFront: null,
  imageBack: null,
  sport,
});

/** @type {(grader: Grader, number: number) => CertDetails | undefined} */
export function knownCert(grader, number) {
  if (!(number >= FIRST_KNOWN_CERT && number <= LAST_KNOWN_CERT)) return undefined;
  if (grader === 'PSA' && number === GRIFFEY_CERT) {
    return certDetails(
      ['baseball', 1989, 'Upper Deck', 'Ken Griffey Jr.', '1', 'Star Rookie'],
      'GEM MT 10',
    );
  }
  const index = number - FIRST_KNOWN_CERT;
  const grades = GRADES[grader];
  const shift = Object.keys(GRADES).indexOf(grader) * 6;
  return certDetails(CARDS[(index + shift) % CARDS.length], grades[index % grades.length]);
}
