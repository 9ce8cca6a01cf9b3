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

for (const release of readdirSync(fixtures).filter((name) => /^\d/.test(name))) {
  test(`a database written by ${release} opens whole, and its trades and money go on`, async (t) => {
    const read = (name) => readFileSync(join(fixtures, release, name), 'utf8');
    const scratch = mkdtempSync(join(tmpdir(), 'slabtrade-fixture-'));
    const stateFile = join(scratch, 'paypal.json');
    copyFileSync(join(fixtures, release, 'paypal.json'), stateFile);
    async function prepare(db) {
      for (const statement of read('database.sql').split(';\n').filter(Boolean))
        await sql.raw(statement).execute(db);
    }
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
