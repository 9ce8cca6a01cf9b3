// Installs the last commit as a user would, outside the checkout. It needs the npm registry.
import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { acceptedSale, clientOf } from '../../testkit/demoClient.js';
import { newParcel } from '../../testkit/trading.js';
import { launch } from '../../testkit/processes.js';
import { ROOT } from '../../testkit/serve.js';

const folder = mkdtempSync(join(tmpdir(), 'slabtrade-package-'));
const clone = join(folder, 'clone');

// `npm run` hands down settings and a PATH that would lend the checkout's tools to each install.
const { DATA_DIR: _dataDir, ...inherited } = process.env;
const env = {
  ...Object.fromEntries(Object.entries(inherited).filter(([name]) => !isFromNpmRun(name))),
  PATH: process.env.PATH.replace(/[^:]*node_modules\/\.bin:/g, ''),
  PORT: '0',
};

function isFromNpmRun(name) {
  return /^npm_(package_|lifecycle_|command|config_local_prefix)/.test(name);
}

async function run(cwd, command, ...args) {
  const { code, output } = await launch(command, args, { cwd, env }).ended;
  assert.equal(code, 0, `${command} ${args.join(' ')}\n${output}`);
  return output;
}

const npm = (cwd, ...args) => run(cwd, 'npm', ...args, '--no-audit', '--prefer-offline');

async function assertServesApp(url) {
  const page = await fetch(url);
  assert.equal(page.url, `${url}/app/`);
  const [, script] = /<script[^>]* src="([^"]+)"/.exec(await page.text());
  const reply = await fetch(new URL(script, url));
  assert.match(reply.headers.get('content-type'), /javascript/);
  assert.match(await reply.text(), /Add your first graded card/);
}

async function assertTradeCompletes(demo, certNumber) {
  const { buyer, seller, tradePath } = await acceptedSale(demo, certNumber);
  const earlier = (await demo.list('/demo/paypal/ledger')).length;
  for (const payer of [buyer, seller]) {
    const { providerOrderId } = await payer.call(`${tradePath}/pay`, {});
    await demo.call('/demo/paypal/approve', { providerOrderId });
    await payer.call(`${tradePath}/capture`, {});
  }
  const { id: tradeId, currentOffer } = await buyer.call(tradePath);
  const [cardId] = currentOffer.recipientCardIds;
  await seller.call('/shipments', { tradeId, ...newParcel() });

  const operator = await demo.signIn('Package Operator', 'operator');
  await operator.call(`${tradePath}/receive`, { partyId: seller.user.id });
  await operator.call('/auth-checks', { tradeId, cardId, result: 'pass' });
  const packages = [{ partyId: buyer.user.id, ...newParcel() }];
  await operator.call(`${tradePath}/ship-out`, { packages });
  assert.equal((await operator.call(`${tradePath}/complete`, {})).status, 'completed');

  await demo.advance(0);
  assert.equal((await buyer.call(`/cards/${cardId}`)).ownerId, buyer.user.id);
  const moved = (await demo.list('/demo/paypal/ledger')).slice(earlier);
  assert.deepEqual(
    moved.map(({ kind, amountCents }) => `${kind} ${amountCents}`),
    ['capture 8500', 'capture 500', 'payout 8000'],
  );
}

/** Runs the command in a process group of its own, and ends it as Ctrl-C does. */
async function assertDemoWorks(cwd, [command, ...args], certNumber = '12345678') {
  const demo = launch(command, args, { cwd, env, detached: true });
  try {
    const [url] = await demo.until('it printed its address', () =>
      /http:\/\/127\S+/.exec(demo.output()),
    );
    await assertServesApp(url);
    await assertTradeCompletes(clientOf(url), certNumber);
  } finally {
    if (demo.isRunning()) process.kill(-demo.pid, 'SIGINT');
    await demo.ended;
  }
}

const filesIn = (path) => readdirSync(path, { recursive: true });

function assertNoReactNative(project) {
  const manifests = filesIn(join(project, 'node_modules')).filter((f) => /package\.json$/.test(f));
  assert.deepEqual(
    manifests.filter((path) => /(^|\/)@?(react|metro|vite|jest)/.test(path)),
    [],
  );
}

async function assertInstalls(name, source) {
  const project = join(folder, name);
  mkdirSync(project);
  writeFileSync(join(project, 'package.json'), '{"private": true}');
  await npm(project, 'install', source);
  await assertDemoWorks(project, [join(project, 'node_modules/.bin/slabtrade')]);

  assertNoReactNative(project);
  const files = filesIn(join(project, 'node_modules/slabtrade'));
  const wanted =
    /^(dist$|dist\/app|domain|server|demo|docs|node_modules|package\.json|README|CHANGELOG|LICENSE)/;
  const unwanted = /(^|\/)(test|\.data|\.env)(\/|$)|\.test\.js$/;
  assert.deepEqual(
    files.filter((path) => !wanted.test(path) || (unwanted.test(path) && !/^node_m/.test(path))),
    [],
  );
}

before(() => run(folder, 'git', 'clone', '--quiet', ROOT, clone));
after(() => rmSync(folder, { recursive: true, force: true }));

test('a fresh clone runs the demo with npm ci and npm start', async () => {
  await npm(clone, 'ci');
  await assertDemoWorks(clone, ['npm', 'start']);
});

test('the packed copy runs it, without React Native, tests or data', async () => {
  assert.ok(filesIn(join(clone, '.data')).length > 0);
  writeFileSync(join(clone, '.env'), 'TOKEN_SECRET=private');
  rmSync(join(clone, 'dist'), { recursive: true });
  await npm(clone, 'pack');
  const { name, version } = JSON.parse(readFileSync(join(clone, 'package.json'), 'utf8'));
  await assertInstalls('from-pack', join(clone, `${name}-${version}.tgz`));
});

test('so does a copy installed from a git URL', () =>
  assertInstalls('from-git', `git+${pathToFileURL(clone)}`));

test('a clone pruned for production keeps the app and all that the server loads', async () => {
  await npm(clone, 'prune', '--omit=dev');
  assertNoReactNative(clone);
  await assertDemoWorks(clone, ['npm', 'start'], '12345679');
  const bare = { cwd: clone, env: {} };
  const { output } = await launch(process.execPath, ['server/main.js'], bare).ended;
  assert.match(output, /DATABASE_URL is not set/);
});
