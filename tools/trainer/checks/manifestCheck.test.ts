import { checkManifest } from './manifestCheck';

const movement = { duration: 2.7 };

test('a manifest entry with the same duration passes', () => {
  expect(checkManifest(movement, { durationMs: 2700 })).toEqual([]);
});

test('a manifest entry with another duration is reported with both values', () => {
  const [finding] = checkManifest(movement, { durationMs: 3000 });
  expect(finding.detail).toBe('3000 ms, expected 2700 ms');
});

test('a manifest entry with another hold is reported', () => {
  const asset = { durationMs: 2700, holdStartMs: 500, holdEndMs: 2000 };
  expect(checkManifest({ ...movement, hold: { start: 1, end: 2 } }, asset)).toHaveLength(1);
});

test('a missing clip is reported', () => {
  expect(checkManifest(movement, undefined)).toMatchObject([{ subject: 'the manifest has no clip' }]);
});

test('a still needs no clip', () => {
  expect(checkManifest({ ...movement, isStill: true }, undefined)).toEqual([]);
});
