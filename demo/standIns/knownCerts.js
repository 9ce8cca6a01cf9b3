// Real cards under made-up cert numbers and grades.

/** @import {CertDetails, Grader} from '../../domain/types.js' */

/** @typedef {[year: number, setName: string, player: string, cardNumber: string, variety?: string]} CardLine */

export const FIRST_KNOWN_CERT = 12345600;
export const LAST_KNOWN_CERT = 12345699;
const GRIFFEY_CERT = 12345678;

/** @type {CardLine[]} */
const CARDS = [
  [1993, 'SP', 'Derek Jeter', '279', 'Foil'],
  [1996, 'Topps Chrome', 'Kobe Bryant', '138'],
  [1986, 'Topps', 'Jerry Rice', '161'],
  [1985, 'O-Pee-Chee', 'Mario Lemieux', '9'],
  [1982, 'Topps Traded', 'Cal Ripken Jr.', '98T'],
  [2018, 'Panini Prizm', 'Trae Young', '78', 'Silver'],
  [1984, 'Topps', 'John Elway', '63'],
  [2015, 'Upper Deck', 'Connor McDavid', '201', 'Young Guns'],
  [1983, 'Topps', 'Tony Gwynn', '482'],
  [1997, 'Topps Chrome', 'Tim Duncan', '115'],
  [2018, 'Panini Prizm', 'Josh Allen', '205'],
  [1990, 'Leaf', 'Frank Thomas', '300'],
  [1986, 'Fleer', 'Patrick Ewing', '32'],
  [1984, 'O-Pee-Chee', 'Steve Yzerman', '67'],
  [2017, 'Topps Chrome', 'Aaron Judge', '169', 'Refractor'],
  [1998, 'Topps Chrome', 'Randy Moss', '35'],
  [2019, 'Panini Prizm', 'Ja Morant', '249'],
  [1979, 'Topps', 'Ozzie Smith', '116'],
  [1990, 'O-Pee-Chee Premier', 'Jaromir Jagr', '50'],
  [2020, 'Panini Prizm', 'Justin Herbert', '325'],
  [1988, 'Fleer', 'Scottie Pippen', '20'],
  [2018, 'Topps Update', 'Juan Soto', 'US300'],
  [1984, 'Donruss', 'Don Mattingly', '248'],
];

/** @type {Record<Grader, string[]>} */
const GRADES = {
  PSA: ['GEM MT 10', 'MINT 9', 'NM-MT 8', 'MINT 9', 'NM 7', 'NM-MT 8 (OC)', 'AUTHENTIC'],
  BGS: ['9.5', '9', '8.5', 'Pristine 10', '9.5', 'Black Label'],
  SGC: ['10', '9.5', '9', '8', '7.5'],
  CGC: ['Gem Mint 10', 'Mint 9', 'Pristine 10', 'Mint+ 9.5'],
};

/** @type {(line: CardLine, grade: string) => CertDetails} */
export const certDetails = ([year, setName, player, cardNumber, variety], grade) => ({
  player,
  year,
  setName,
  variety: variety ?? null,
  cardNumber,
  grade,
  imageFront: null,
  imageBack: null,
});

/** @type {(grader: Grader, number: number) => CertDetails | undefined} */
export function knownCert(grader, number) {
  if (!(number >= FIRST_KNOWN_CERT && number <= LAST_KNOWN_CERT)) return undefined;
  if (grader === 'PSA' && number === GRIFFEY_CERT) {
    return certDetails([1989, 'Upper Deck', 'Ken Griffey Jr.', '1', 'Star Rookie'], 'GEM MT 10');
  }
  const index = number - FIRST_KNOWN_CERT;
  const grades = GRADES[grader];
  const shift = Object.keys(GRADES).indexOf(grader) * 6;
  return certDetails(CARDS[(index + shift) % CARDS.length], grades[index % grades.length]);
}
