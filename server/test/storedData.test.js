import assert from 'node:assert/strict';
import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openSession } from '../accounts/sessions.js';
import { everythingSeenBy } from './fixtures/seen.js';
import { clientOn } from '../../testkit/client.js';
import { pay } from '../../testkit/trading.js';
import { startWorld } from '../../testkit/world.js';

const fixtures = join(import.meta.dirname, 'fixtures');

/** A later release may show more than an earlier one did, and never less. */
function limitedTo(shape, value, name = '') {
  if (Array.isArray(value) && /actions$/i.test(name))
    return value.filter((item) => shape.includes(item));
  if (Array.isArray(value)) return value.map((item, index) => limitedTo(shape?.[index], item));
  if (!shape || !value || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.keys(shape).map((key) => [key, limitedTo(shape[key], value[key], key)]),
  );
}

async function restore(db, release) {
  const dump = readFileSync(join(fixtures, release, 'database.sql'), 'utf8');
  for (const statement of dump.split(';\n').filter(Boolean)) await sql.raw(statement).execute(db);
}

for (const release of readdirSync(fixtures).filter((name) => /^\d/.test(name))) {
  test(`a database written by ${release} opens whole, and its trades and money go on`, async (t) => {
    const read = (name) => readFileSync(join(fixtures, release, name), 'utf8');
    const scratch = mkdtempSync(join(tmpdir(), 'slabtrade-fixture-'));
    const stateFile = join(scratch, 'paypal.json');
    copyFileSync(join(fixtures, release, 'paypal.json'), stateFile);
    const prepare = (db) => restore(db, release);
    const world = await startWorld({ stateFile, prepare });
    t.after(() => world.close().then(() => rmSync(scratch, { recursive: true })));

    const users = [];
    for (const [id, seen] of Object.entries(JSON.parse(read('seen.json')))) {
      const user = {
        id,
        ...clientOn(world.send, (await openSession(world.context, id)).accessToken),
      };
      assert.deepEqual(limitedTo(seen, await everythingSeenBy(user)), seen);
      users.push(user);
    }

    const [a, b, operator] = users;
    const { items } = await b.get('/trades?tab=active');
    const inStatus = (status) => items.find((trade) => trade.status === status);
    const moved = world.paypal.ledger().length;
    assert.equal((await pay(world, b, inStatus('awaiting_payment'))).status, 'awaiting_shipment');
    await operator.post(`/trades/${inStatus('shipping_out').id}/complete`);
    await world.advance();
    const movements = world.paypal
      .ledger()
      .slice(moved)
      .map(({ kind, amountCents }) => `${kind} ${amountCents}`);
    assert.deepEqual(movements.sort(), ['capture 900', 'payout 8000', 'refund 200', 'refund 8000']);
    await a.post('/cards', { grader: 'PSA', certNumber: '12345678' });
  });
}

test('cards that 0.1.0 stored keep their text, odd grades too, are found the new way, and are verified', async (t) => {
  const GRADES = [
    'PSA 10',
    '95',
    'PSA 11',
    'gem mint 10',
    'NM-MT 8 (OC)',
    'Black Label',
    '9,5',
    'ungraded?',
  ];
  const certOf = (grade) => String(90_000_100 + GRADES.indexOf(grade));
  const ownerId = Object.keys(
    JSON.parse(readFileSync(join(fixtures, '0.1.0/seen.json'), 'utf8')),
  )[0];
  async function prepare(db) {
    await restore(db, '0.1.0');
    for (const grade of GRADES) {
      await sql`insert into cards (id, owner_id, grader, cert_number, cert_key, player, year, set_name, variety,
          card_number, grade, lookup_verified, trade_open, declared_value_cents, words, created_at)
        values (gen_random_uuid(), ${ownerId}, 'PSA', ${certOf(grade)}, ${certOf(grade)}, 'Elly De La Cruz', 2031,
          'Upper Deck Baseball', 'Rookie Auto /25', '007', ${grade}, false, true, 6000000, 'elly', '2026-12-01')`.execute(
        db,
      );
    }
  }
  const world = await startWorld({ prepare });
  t.after(() => world.close());
  const owner = clientOn(world.send, (await openSession(world.context, ownerId)).accessToken);
  const viewer = await world.user();
  const find = async (query) =>
    (await viewer.get(`/feed?${new URLSearchParams(query)}`)).items.reverse();
  const gradesOf = async (query) => (await find(query)).map((card) => card.grade);

  assert.deepEqual(await gradesOf({ q: 'delacruz upperdeck #7 /25 rc auto baseball' }), GRADES);
  assert.deepEqual(await gradesOf({ minValueCents: 5_500_000, numbered: true }), GRADES);
  assert.deepEqual(await gradesOf({ q: 'elly psa 10' }), ['PSA 10', 'gem mint 10', 'Black Label']);
  assert.deepEqual(await gradesOf({ q: 'elly', minGrade: 8, maxGrade: 9.5 }), [
    'NM-MT 8 (OC)',
    '9,5',
  ]);
  assert.deepEqual(await gradesOf({ q: 'elly psa 11' }), ['PSA 11']);
  assert.equal((await viewer.get('/spelling?q=ellly')).q, 'elly');

  const [ten, odd] = await find({ q: 'elly' });
  const corrected = await owner.patch(`/cards/${odd.id}`, {
    tradeOpen: false,
    manual: { player: 'Elly' },
  });
  assert.deepEqual([corrected.grade, corrected.year, corrected.gradeNumber], ['95', 2031, null]);
  world.certs.addCert('PSA', ten.certNumber, { ...ten, grade: 'GEM MT 10', population: 12 });
  await world.advance();
  const { lookupVerified, population, tradeOpen } = await owner.get(`/cards/${ten.id}`);
  assert.deepEqual([lookupVerified, population, tradeOpen], [true, 12, true]);
});
