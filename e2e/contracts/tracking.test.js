import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CARRIERS, parseTracking } from '../../domain/shipping.js';
import { readReference } from './reference.js';

for (const carrier of CARRIERS) {
  for (const format of readReference(`tracking/${carrier.toLowerCase()}.json`).tracking_numbers) {
    test(`${carrier} accepts every valid ${format.name} number`, () => {
      assert.ok(format.test_numbers.valid.length > 0);
      for (const number of format.test_numbers.valid) {
        assert.equal(parseTracking(number), number.replace(/\s/g, '').toUpperCase());
      }
    });
  }
}
