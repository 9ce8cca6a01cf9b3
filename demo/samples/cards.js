// Real cards with made-up owners, cert numbers, grades and values.
import { certDetails } from '../standIns/knownCerts.js';
import { DEE, MAYA, PRIYA, RINK, THEO, VIC } from './people.js';

/** @import {Grader} from '../../domain/types.js' */
/** @import {CardLine} from '../standIns/knownCerts.js' */

/** @type {[owner: string, dollars: number, grader: Grader, grade: string, ...CardLine][]} */
// prettier-ignore
const LINES = [
  [MAYA, 420, 'PSA', 'MINT 9', 'football', 1984, 'Topps', 'Dan Marino', '123'],
  [PRIYA, 310, 'PSA', 'GEM MT 10', 'baseball', 2018, 'Topps Update', 'Shohei Ohtani', 'US1'],
  [THEO, 640, 'BGS', '9.5', 'football', 2005, 'Topps Chrome', 'Aaron Rodgers', '190'],
  [VIC, 700, 'SGC', '5', 'baseball', 1968, 'Topps', 'Johnny Bench / Ron Tompkins', '247'],
  [MAYA, 260, 'PSA', 'NM-MT 8', 'baseball', 1980, 'Topps', 'Rickey Henderson', '482'],
  [THEO, 300, 'PSA', 'GEM MT 10', 'basketball', 2018, 'Panini Prizm', 'Luka Doncic', '280'],
  [MAYA, 850, 'PSA', 'GEM MT 10', 'baseball', 2011, 'Topps Update', 'Mike Trout', 'US175'],
  [THEO, 980, 'BGS', '9', 'football', 2017, 'Donruss Optic', 'Patrick Mahomes II', '177', 'Rated Rookie'],
  [MAYA, 120, 'CGC', 'Gem Mint 10', 'baseball', 2001, 'Topps', 'Ichiro Suzuki', '726'],
  [THEO, 240, 'SGC', '9', 'basketball', 1986, 'Fleer', 'Charles Barkley', '7'],
  [RINK, 210, 'PSA', 'NM-MT 8', 'hockey', 1986, 'O-Pee-Chee', 'Patrick Roy', '53'],
  [DEE, 180, 'PSA', 'GEM MT 10', 'basketball', 2023, 'Panini Prizm', 'Victor Wembanyama', '136'],
  [MAYA, 160, 'BGS', '9.5', 'basketball', 2017, 'Panini Prizm', 'Jayson Tatum', '16'],
  [VIC, 1450, 'SGC', '4', 'baseball', 1955, 'Topps', 'Sandy Koufax', '123'],
  [PRIYA, 95, 'CGC', 'Mint 9', 'baseball', 2022, 'Topps Chrome', 'Bobby Witt Jr.', '221', 'Refractor'],
  [RINK, 1900, 'BGS', '9.5', 'hockey', 2005, 'Upper Deck', 'Sidney Crosby', '201', 'Young Guns'],
  [THEO, 75, 'PSA', 'MINT 9', 'football', 1990, 'Score Supplemental', 'Emmitt Smith', '101T'],
  [DEE, 380, 'SGC', '6', 'basketball', 1980, 'Topps', 'Larry Bird / Julius Erving / Magic Johnson', '34'],
  [MAYA, 540, 'SGC', '7', 'baseball', 1975, 'Topps', 'George Brett', '228'],
  [VIC, 2600, 'PSA', 'VG 3', 'baseball', 1954, 'Topps', 'Hank Aaron', '128'],
  [PRIYA, 140, 'PSA', 'GEM MT 10', 'football', 2020, 'Panini Prizm', 'Joe Burrow', '307'],
  [RINK, 85, 'CGC', 'Pristine 10', 'hockey', 1990, 'Score', 'Martin Brodeur', '439'],
  [THEO, 430, 'PSA', 'NM-MT 8', 'football', 1981, 'Topps', 'Joe Montana', '216'],
  [DEE, 1250, 'PSA', 'MINT 9', 'basketball', 2009, 'Topps', 'Stephen Curry', '321'],
  [MAYA, 65, 'CGC', 'Mint+ 9.5', 'baseball', 1987, 'Fleer', 'Barry Bonds', '604'],
  [VIC, 890, 'SGC', '5.5', 'baseball', 1968, 'Topps', 'Nolan Ryan / Jerry Koosman', '177'],
  [PRIYA, 460, 'BGS', '9.5', 'baseball', 2001, 'Topps Chrome Traded', 'Albert Pujols', 'T247'],
  [RINK, 1600, 'PSA', 'GEM MT 10', 'hockey', 2005, 'Upper Deck', 'Alex Ovechkin', '443', 'Young Guns'],
  [THEO, 110, 'CGC', 'Gem Mint 10', 'basketball', 2020, 'Panini Prizm', 'Anthony Edwards', '258'],
  [DEE, 2200, 'BGS', '9', 'basketball', 2003, 'Topps Chrome', 'LeBron James', '111'],
  [MAYA, 350, 'PSA', 'NM 7', 'football', 1976, 'Topps', 'Walter Payton', '148'],
  [VIC, 1750, 'PSA', 'VG-EX 4', 'baseball', 1955, 'Topps', 'Roberto Clemente', '164'],
  [PRIYA, 520, 'PSA', 'MINT 9', 'baseball', 2018, 'Topps Update', 'Shohei Ohtani', 'US1', 'Gold /2018'],
  [RINK, 480, 'SGC', '10', 'hockey', 2016, 'Upper Deck', 'Auston Matthews', '201', 'Young Guns'],
  [THEO, 195, 'BGS', '8.5', 'football', 1998, 'Topps Chrome', 'Peyton Manning', '165'],
  [DEE, 330, 'PSA', 'GEM MT 10', 'basketball', 2013, 'Panini Hoops', 'Giannis Antetokounmpo', '275'],
  [MAYA, 90, 'SGC', '9.5', 'baseball', 2014, 'Topps Update', 'Mookie Betts', 'US-26'],
  [VIC, 620, 'PSA', 'EX 5', 'football', 1958, 'Topps', 'Jim Brown', '62'],
  [PRIYA, 275, 'CGC', 'Gem Mint 10', 'basketball', 2024, 'Panini Prizm WNBA', 'Caitlin Clark', '22', 'Silver'],
  [RINK, 3400, 'SGC', '7', 'hockey', 1979, 'O-Pee-Chee', 'Wayne Gretzky', '18'],
  [THEO, 150, 'PSA', 'GEM MT 10', 'baseball', 2008, 'Topps Update', 'Clayton Kershaw', 'UH240'],
  [DEE, 225, 'BGS', 'Pristine 10', 'basketball', 1996, 'Topps Finest', 'Allen Iverson', '69'],
  [MAYA, 1100, 'BGS', '9', 'football', 2000, 'Bowman', 'Tom Brady', '236'],
  [VIC, 1300, 'SGC', '3', 'baseball', 1956, 'Topps', 'Mickey Mantle', '135', 'Gray Back'],
  [PRIYA, 70, 'SGC', '10', 'baseball', 2024, 'Topps Update', 'Paul Skenes', 'US100'],
  [RINK, 390, 'CGC', 'Gem Mint 10', 'hockey', 2023, 'Upper Deck', 'Connor Bedard', '451', 'Young Guns'],
  [THEO, 580, 'SGC', '9.5', 'basketball', 2007, 'Topps Chrome', 'Kevin Durant', '131'],
  [VIC, 760, 'PSA', 'EX-MT 6', 'baseball', 1959, 'Topps', 'Bob Gibson', '514'],
  [PRIYA, 205, 'BGS', '9.5', 'football', 2018, 'Panini Prizm', 'Lamar Jackson', '212'],
  [DEE, 6800, 'PSA', 'NM-MT 8', 'basketball', 1986, 'Fleer', 'Michael Jordan', '57'],
];

const CERT_DIGITS = { PSA: 8, BGS: 10, SGC: 7, CGC: 10 };
const ENTERED_BY_HAND = ['Barry Bonds', 'Jim Brown', 'Allen Iverson', 'Paul Skenes'];
const NOT_FOR_TRADE = ['Tom Brady', 'Joe Montana'];

export const SAMPLE_CARDS = LINES.map(([owner, dollars, grader, grade, ...line], index) => {
  const details = certDetails(line, grade);
  const byHand = ENTERED_BY_HAND.includes(details.player);
  // The stand-in has no answer for a number that starts with 9, which allows manual entry.
  const lead = byHand ? 9 : 4 + (index % 5);
  const certNumber = `${lead}${271828183 + index * 13591409}`.slice(0, CERT_DIGITS[grader]);
  const tradeOpen = !NOT_FOR_TRADE.includes(details.player);
  return {
    owner,
    grader,
    certNumber,
    declaredValueCents: dollars * 100,
    tradeOpen,
    details,
    byHand,
  };
});

/** @param {Awaited<ReturnType<typeof import('../standIns/certs.js').startCertService>>} certs */
export function addSampleCerts(certs) {
  for (const { grader, certNumber, details, byHand } of SAMPLE_CARDS) {
    if (!byHand) certs.addCert(grader, certNumber, details);
  }
}
