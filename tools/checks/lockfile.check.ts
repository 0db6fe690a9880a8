import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { it } from 'node:test';

it('the lockfile installs from any registry', () => {
  assert.deepEqual(readFileSync('package-lock.json', 'utf8').match(/"resolved": "http.*/g), null);
});
