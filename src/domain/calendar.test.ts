import { getMonthEnd, getMonthStart, listMonthWeeks, listWeekDates } from './calendar';

test.each([
  [1, '2027-01-04', '2027-01-10'],
  [0, '2027-01-10', '2027-01-16'],
  [6, '2027-01-09', '2027-01-15'],
])('with firstWeekday %i, the week of Sunday 10 January runs from %s to %s', (firstWeekday, first, last) => {
  const weekDates = listWeekDates('2027-01-10', firstWeekday);
  expect([weekDates[0], weekDates[6]]).toEqual([first, last]);
});

test('the month before 31 March is February', () => {
  expect(getMonthStart('2027-03-31', -1)).toBe('2027-02-01');
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthEnd('2028-02-10')).toBe('2028-02-29');
});

test.each([
  ['2027-02-15', 4],
  ['2027-01-15', 5],
  ['2027-05-15', 6],
])('the month of %s spans %i weeks that start on Monday', (localDate, weekCount) => {
  expect(listMonthWeeks(localDate, 1)).toHaveLength(weekCount);
});
