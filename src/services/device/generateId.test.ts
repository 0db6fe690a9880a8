import { generateId } from './generateId';

test('an id is a version 4 UUID', () => {
  expect(generateId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});

test('ids do not repeat', () => {
  expect(new Set(Array.from({ length: 100 }, generateId)).size).toBe(100);
});
