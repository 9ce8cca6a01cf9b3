import assert from 'node:assert/strict';
import { test } from 'node:test';
import { thumbnailOf } from '../../domain/photos.js';
import { useCluster } from '../../testkit/cluster.js';
import {
  asCsv,
  drawPhoto,
  HEADINGS,
  preview,
  putPhoto,
  unknownRows,
} from '../../testkit/collections.js';
import { until } from '../../testkit/processes.js';
import { addCard, newCertNumber } from '../../testkit/trading.js';
import { assertNoErrorsLogged } from './audit.js';
import { times } from './overlap.js';

const cluster = useCluster();

const summaryOf = async (user) => (await user.get('/imports')).items[0];
const isDone = (user) =>
  cluster.hurryUntil('the import is done', async () => (await summaryOf(user)).state === 'done');

async function startImport(user, rows) {
  const { id } = await preview(user, asCsv([HEADINGS, ...rows]));
  await user.post(`/imports/${id}/confirm`, { tradeOpen: true });
}

test('an import goes on after every server is killed in the middle of it, and adds each card once', async () => {
  const ana = await cluster.user();
  await startImport(ana, unknownRows(3000));
  await until('a batch is in', async () => (await summaryOf(ana)).counts.added > 0);
  await Promise.all(cluster.servers.map((server) => server.stop('SIGKILL')));
  const cards = await cluster.context.db
    .selectFrom('cards')
    .select('id')
    .where('ownerId', '=', ana.id)
    .execute();
  assert.ok(cards.length < 3000, 'the import ended before the kill');

  await cluster.startMissing();
  await isDone(ana);
  const { counts } = await summaryOf(ana);
  assert.deepEqual(
    [counts.added, counts.skipped, (await ana.get('/cards/totals')).count],
    [3000, 0, 3000],
  );
});

test('two users import the same certs in opposite orders at once, and each cert has one owner', async () => {
  const [ana, ben, rows] = [await cluster.user(), await cluster.user(), unknownRows(1200)];
  await Promise.all([startImport(ana, rows), startImport(ben, rows.toReversed())]);
  await Promise.all([isDone(ana), isDone(ben)]);
  const [hers, his] = [(await summaryOf(ana)).counts, (await summaryOf(ben)).counts];
  assert.deepEqual([hers.added + his.added, hers.skipped + his.skipped], [1200, 1200]);
  assertNoErrorsLogged(cluster);
});

test('lookups of one cert on both servers are one call, and together they keep to the budget', async () => {
  const users = await times(8, () => cluster.user());
  function knownCert() {
    const certNumber = newCertNumber();
    cluster.certs.addCert('PSA', certNumber, { player: 'Rod Carew', grade: '8' });
    return `/certs/PSA/${certNumber}`;
  }
  const path = knownCert();
  await Promise.all(users.map((user) => user.get(path)));
  assert.equal(cluster.certs.psaCalls(), 2);

  await Promise.all(
    users.map(async (user) => {
      while ((await user.call('GET', knownCert())).status === 200);
    }),
  );
  const calls = cluster.certs.psaCalls();
  assert.ok(calls > 300 && calls <= 500, `${calls} calls`);
});

test('a photo that one server took is served by both', async () => {
  const ana = await cluster.user();
  const { imageFront } = await putPhoto(
    ana,
    await addCard(cluster, ana),
    'front',
    await drawPhoto().png().toBuffer(),
  );
  for (const { send } of cluster.servers) {
    assert.equal((await send('GET', new URL(thumbnailOf(imageFront)).pathname)).status, 200);
  }
});
