import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startCertService } from '../../demo/standIns/certs.js';
import { GRADERS } from '../../domain/certs.js';
import { createGraders } from '../providers/certs.js';
import { ProviderUnavailable } from '../providers/unavailable.js';
import { startScripted } from '../../testkit/scriptedService.js';

const certs = await startCertService();
const { lookUp, psaImages } = createGraders(certs);
const NO_TRAITS = { rookie: undefined, autographGrade: null, serial: null, population: null };
after(certs.close);

test('PSA 12345678 is a Ken Griffey Jr., for one lookup', async () => {
  const before = certs.calls();
  assert.deepEqual(await lookUp('PSA', '12345678'), {
    player: 'KEN GRIFFEY JR.',
    year: 1989,
    setName: 'UPPER DECK',
    variety: 'STAR ROOKIE',
    cardNumber: '1',
    grade: 'GEM MT 10',
    imageFront: null,
    imageBack: null,
    sport: 'baseball',
    autograph: false,
    ...NO_TRAITS,
  });
  assert.equal(certs.calls(), before + 1);
});

test("PSA's sport, population and autograph are kept", async () => {
  const signed = { sport: 'basketball', population: 1234, autographGrade: '10' };
  certs.addCert('PSA', '200000', { player: 'Michael Jordan', grade: 'NM-MT 8', ...signed });
  const { sport, population, autographGrade, autograph } = await lookUp('PSA', '200000');
  assert.deepEqual(
    { sport, population, autographGrade, autograph },
    { ...signed, autograph: true },
  );
});

for (const grader of GRADERS) {
  test(`${grader}: found, not found and unavailable are told apart`, async () => {
    for (const known of ['12345600', '12345699', '0012345650']) {
      assert.ok((await lookUp(grader, known)).grade);
    }
    assert.equal(await lookUp(grader, '12345700'), null);
    await assert.rejects(lookUp(grader, '91234567'), ProviderUnavailable);
  });

  test(`${grader}: an answer without a grade is unavailable`, async () => {
    certs.addCert(grader, '200001', { player: 'Hank Aaron', setName: 'Topps' });
    await assert.rejects(lookUp(grader, '200001'), ProviderUnavailable);
  });

  test(`${grader}: text is cleaned, and only https images are kept`, async () => {
    certs.addCert(grader, '200002', {
      player: ' HANK\u0000  AARON\ud800\n',
      year: '1986-87',
      grade: '9',
      variety: 'X'.repeat(5000),
      imageFront: 'https://images.example/front.jpg',
      imageBack: 'http://images.example/back.jpg',
    });
    const images = grader === 'PSA' && (await psaImages('200002'));
    const { autograph, ...found } = { ...(await lookUp(grader, '200002')), ...images };
    assert.ok(!autograph);
    assert.deepEqual(found, {
      sport: null,
      ...NO_TRAITS,
      player: 'HANK AARON',
      year: 1986,
      setName: '',
      variety: 'X'.repeat(200),
      cardNumber: null,
      grade: '9',
      imageFront: 'https://images.example/front.jpg',
      imageBack: null,
    });
  });
}

test('a refused PSA token, and a grader with no lookup, are unavailable', async () => {
  const limited = createGraders({ psa: { ...certs.psa, token: 'wrong' } }).lookUp;
  await assert.rejects(limited('PSA', '12345678'), ProviderUnavailable);
  await assert.rejects(limited('BGS', '12345678'), ProviderUnavailable);
});

async function gradersAnswering(t, answer) {
  const baseUrl = await startScripted(t, () => answer);
  return createGraders({
    psa: { baseUrl, token: 'token' },
    otherGradersUrl: baseUrl,
    timeoutMs: 700,
  });
}
const psaAnswering = async (t, answer) =>
  (await gradersAnswering(t, answer)).lookUp('PSA', '123456');

test('PSA: only its own words mean not found, and any other 404 is an outage', async (t) => {
  assert.equal(await psaAnswering(t, [200, { IsValidRequest: false }]), null);
  assert.equal(await psaAnswering(t, [404, { ServerMessage: 'No data found' }]), null);
  for (const body of ['', '<html>', { message: 'Route not found' }]) {
    await assert.rejects(psaAnswering(t, [404, body]), ProviderUnavailable);
  }
});

test('other graders: a 404 is not found, unless it is a web page', async (t) => {
  const answering = async (answer) => (await gradersAnswering(t, answer)).lookUp('SGC', '123456');
  assert.equal(await answering([404, '']), null);
  await assert.rejects(
    answering([404, '<html>', { 'content-type': 'text/html' }]),
    ProviderUnavailable,
  );
});

test('Retry-After is read as seconds or as a date', async (t) => {
  for (const wait of ['120', new Date(Date.now() + 120_000).toUTCString()]) {
    await assert.rejects(
      psaAnswering(t, [429, '"Slow down"', { 'retry-after': wait }]),
      ({ retryAfterMs }) => retryAfterMs > 100_000 && retryAfterMs <= 120_000,
    );
  }
});

test('PSA: an error, an unreadable answer and silence are unavailable', async (t) => {
  for (const answer of [[500, {}], [200, '<html>'], [200, {}], undefined]) {
    await assert.rejects(psaAnswering(t, answer), ProviderUnavailable);
  }
});

test('PSA: an odd year does not fail the lookup', async (t) => {
  const cert = [200, { PSACert: { Subject: 'TY COBB', Year: 'C.1910', CardGrade: 'PR 1' } }];
  const { player, year } = await psaAnswering(t, cert);
  assert.deepEqual([player, year], ['TY COBB', null]);
});
