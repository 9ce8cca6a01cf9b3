import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../domain/time.js';
import { allPages, refused } from '../../testkit/client.js';
import { asCsv, HEADINGS, importAll, preview, wholeImport } from '../../testkit/collections.js';
import { newCertNumber } from '../../testkit/trading.js';
import { useWorld } from '../../testkit/world.js';

const BUDGET = 500;
const world = useWorld({ settings: { psaDailyCalls: BUDGET } });
const RECORD = { player: 'Cal Ripken', year: 1982, setName: 'Topps', grade: 'MINT 9' };
const manual = { ...RECORD, grade: '9' };

function knownCert(details, certNumber = newCertNumber()) {
  world.certs.addCert('PSA', certNumber, { ...RECORD, ...details });
  return certNumber;
}

async function callsDuring(work) {
  const before = world.certs.psaCalls();
  await work();
  return world.certs.psaCalls() - before;
}

test('one account cannot spend the day, and whoever comes next still gets a preview', async () => {
  await world.advance(DAY);
  const greedy = await world.user();
  const calls = await callsDuring(async () => {
    while ((await greedy.call('GET', `/certs/PSA/${knownCert()}`)).status === 200);
  });
  assert.ok(calls > 100 && calls < BUDGET / 2, `${calls} calls`);
  assert.equal((await (await world.user()).get(`/certs/PSA/${knownCert()}`)).player, 'CAL RIPKEN');

  const card = await greedy.post('/cards', { grader: 'PSA', certNumber: knownCert(), manual });
  assert.equal(card.lookupVerified, false);
  await world.advance();
  assert.equal((await greedy.get(`/cards/${card.id}`)).lookupVerified, true);
});

test('simultaneous lookups of one cert are one call, answered or not', async () => {
  const users = await Promise.all([1, 2, 3, 4].map(() => world.user()));
  for (const [certNumber, status] of [
    [knownCert(), 200],
    [newCertNumber(), 404],
    ['90000077', 503],
  ]) {
    const before = world.certs.calls();
    const replies = await Promise.all(
      users.map((user) => user.call('GET', `/certs/PSA/${certNumber}`)),
    );
    assert.deepEqual(
      replies.map((reply) => reply.status),
      Array(4).fill(status),
    );
    assert.equal(world.certs.calls() - before, 1);
  }
});

test('nobody calls PSA until its Retry-After has passed', async () => {
  const [ana, ben] = [await world.user(), await world.user()];
  world.certs.failPsa({ path: '', status: 429, retryAfter: '3600' });
  await refused(ana.get(`/certs/PSA/${knownCert()}`), 'lookup_unavailable');
  world.certs.failPsa();

  let card;
  const whilePaused = await callsDuring(async () => {
    card = await ben.post('/cards', { grader: 'PSA', certNumber: knownCert(), manual });
    await world.advance(59 * MINUTE);
  });
  assert.equal(whilePaused, 0);
  assert.equal((await ben.get('/certs/BGS/12345600')).grader, 'BGS');
  await world.advance(2 * MINUTE);
  assert.equal((await ben.get(`/cards/${card.id}`)).lookupVerified, true);
});

test('pictures that failed to load come later', async () => {
  await world.advance(DAY);
  const ana = await world.user();
  const imageFront = 'https://example.com/front.jpg';
  world.certs.failPsa({ path: 'Images', status: 500 });
  const card = await ana.post('/cards', { grader: 'PSA', certNumber: knownCert({ imageFront }) });
  assert.deepEqual([card.lookupVerified, card.imageFront], [true, null]);
  await world.advance();
  world.certs.failPsa();
  await world.advance(HOUR);
  assert.equal((await ana.get(`/cards/${card.id}`)).imageFront, imageFront);
  assert.equal(await callsDuring(() => world.advance(DAY)), 0);
});

test('a miss for 1234567 does not hide 01234567', async () => {
  const ana = await world.user();
  await refused(ana.get('/certs/PSA/1234567'), 'cert_not_found');
  knownCert({}, '01234567');
  assert.equal((await ana.get('/certs/PSA/01234567')).player, 'CAL RIPKEN');
  assert.equal((await ana.get('/certs/PSA/1234567')).player, 'CAL RIPKEN');
});

test('a 404 from a wrong address closes no card', async () => {
  const ana = await world.user();
  world.certs.failPsa({ path: '', status: 404 });
  const listing = { declaredValueCents: 500, tradeOpen: true };
  const card = await ana.post('/cards', {
    grader: 'PSA',
    certNumber: knownCert(),
    manual,
    ...listing,
  });
  await world.advance(HOUR);
  assert.deepEqual(await ana.get(`/cards/${card.id}`), card);
  world.certs.failPsa();
  await world.advance(HOUR);
  assert.equal((await ana.get(`/cards/${card.id}`)).lookupVerified, true);
});

test('a bare cert that is never answered ends as a fault, and its owner is told', async () => {
  const ana = await world.user();
  const { id, state, rows } = await importAll(world, ana, 'PSA 90000088');
  assert.deepEqual([state, rows[0].status], ['done', 'waiting']);
  for (let day = 0; day < 10; day++) await world.advance(DAY);
  assert.match((await ana.get(`/imports/${id}`)).rows[0].message, /no usable answer.*by hand/);
  const [notice] = (await ana.get('/notifications')).items;
  assert.deepEqual([notice.kind, notice.importId], ['import_finished', id]);
});

test('two users import 1,000 PSA certs each, a third gets a preview at once, and all are verified in days', async () => {
  await world.advance(DAY);
  const [ana, ben, cy] = [await world.user(), await world.user(), await world.user()];
  const certs = () => Array.from({ length: 1000 }, () => knownCert());
  const sheet = asCsv([
    HEADINGS,
    ...certs().map((cert) => [cert, 'PSA', 9, 'Cal Ripken', 1982, 'Topps', 20]),
  ]);
  const imports = [
    await preview(ana, sheet),
    await preview(ben, certs().join('\n'), { grader: 'PSA' }),
  ];
  for (const [index, user] of [ana, ben].entries())
    await user.post(`/imports/${imports[index].id}/confirm`);
  const verifiedOf = async (user) =>
    (await allPages(user, '/cards?size=100')).filter((card) => card.lookupVerified).length;

  const firstDay = await callsDuring(async () => {
    await world.advance();
    for (const user of [cy, ana])
      assert.equal((await user.get(`/certs/PSA/${knownCert()}`)).player, 'CAL RIPKEN');
  });
  assert.ok(firstDay <= BUDGET, `${firstDay} calls`);
  assert.equal((await ana.get('/cards/totals')).count, 1000);
  for (const user of [ana, ben]) assert.ok((await verifiedOf(user)) >= 50);
  assert.equal((await ben.get(`/imports/${imports[1].id}`)).state, 'done');

  for (let day = 1; day <= 6; day++) {
    const calls = await callsDuring(() => world.advance(DAY));
    assert.ok(calls <= BUDGET * 0.8, `${calls} calls on day ${day}`);
  }
  assert.deepEqual([await verifiedOf(ana), await verifiedOf(ben)], [1000, 1000]);
  assert.ok(
    (await wholeImport(ben, imports[1].id)).rows.every(
      (row) => row.status === 'ready' && row.cardId,
    ),
  );
});
