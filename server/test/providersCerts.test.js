import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startCertService } from '../../demo/standIns/certs.js';
import { GRADERS } from '../../domain/cards.js';
import { createCertLookup } from '../providers/certs.js';
import { ProviderUnavailable } from '../providers/unavailable.js';
import { startScripted } from '../../testkit/scriptedService.js';

const certs = await startCertService();
const lookUp = createCertLookup(certs);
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
  });
  assert.equal(certs.calls(), before + 1);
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
    assert.deepEqual(await lookUp(grader, '200002'), {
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
  const limited = createCertLookup({ psa: { ...certs.psa, token: 'wrong' } });
  await assert.rejects(limited('PSA', '12345678'), ProviderUnavailable);
  await assert.rejects(limited('BGS', '12345678'), ProviderUnavailable);
});

async function psaAnswering(t, cert, images) {
  const baseUrl = await startScripted(t, (url) => (url.includes('Images') ? images : cert));
  return createCertLookup({ psa: { baseUrl, token: 'token' }, timeoutMs: 700 })('PSA', '123456');
}

test('PSA: a 404 and a malformed number are not found', async (t) => {
  assert.equal(await psaAnswering(t, [404, '']), null);
  assert.equal(await psaAnswering(t, [200, { IsValidRequest: false }]), null);
});

test('PSA: an error, an unreadable answer and silence are unavailable', async (t) => {
  for (const answer of [[500, {}], [200, '<html>'], [200, {}], undefined]) {
    await assert.rejects(psaAnswering(t, answer), ProviderUnavailable);
  }
});

test('PSA: an odd year and failing images do not fail the lookup', async (t) => {
  const cert = [200, { PSACert: { Subject: 'TY COBB', Year: 'C.1910', CardGrade: 'PR 1' } }];
  for (const images of [[500, {}], [200, [null]], undefined]) {
    const { player, year, imageFront } = await psaAnswering(t, cert, images);
    assert.deepEqual([player, year, imageFront], ['TY COBB', null, null]);
  }
});
