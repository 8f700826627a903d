import { expect, test } from 'vitest';
import { createI18n } from './create-i18n';
import { createFormats } from './formats';

const formatsIn = (locale) => {
  const i18n = createI18n(locale);
  return createFormats(i18n.t, i18n.language);
};
const local = (text) => new Date(text).getTime();
const justAfterMidnight = local('2027-03-12T00:30');

test.each([
  ['2027-03-12T00:10', /^00:10$/, 'Today'],
  ['2027-03-11T23:50', /^Yesterday$/, 'Yesterday'],
  ['2027-03-06T12:00', /^Sat$/, 'Saturday'],
  ['2027-03-05T12:00', /^5 Mar$/, '5 March'],
  ['2026-12-31T12:00', /^31 Dec 2026$/, '31 Dec 2026'],
])('%s is named by the calendar, not by hours passed', (at, moment, day) => {
  const formats = formatsIn('en-GB');
  expect(formats.moment(local(at), justAfterMidnight)).toMatch(moment);
  expect(formats.day(local(at), justAfterMidnight)).toBe(day);
});

test.each([
  ['2027-03-12T14:52', '14:52'],
  ['2027-03-13T14:52', '14:52 on 13 Mar'],
  ['2028-01-02T14:52', '14:52 on 2 Jan 2028'],
])('a deadline of %s reads "%s"', (at, words) => {
  expect(formatsIn('en-GB').deadline(local(at), justAfterMidnight)).toBe(words);
});

test('a duration is given in its largest whole unit', () => {
  const durations = [90_000, 600_000, 3_600_000, 604_800_000].map(formatsIn('en-GB').duration);
  expect(durations).toEqual(['90 seconds', '10 minutes', '1 hour', '1 week']);
});

test("the clock follows the phone's region", () => {
  const afternoon = local('2027-03-12T14:52');
  expect(formatsIn('en-GB').time(afternoon)).toBe('14:52');
  expect(formatsIn('en-US').time(afternoon)).toMatch(/^2:52\sPM$/);
});

test('facts in one line leave out the missing ones, and set apart one that runs the other way', () => {
  const factsIn = (locale) => createFormats(createI18n(locale).t, locale).facts;
  expect(factsIn('en')(false, 'Admin', undefined, 'Invited')).toBe('Admin · Invited');
  expect(factsIn('ar')('7:57 م', 'ana_7')).toBe('7:57 م · \u200f\u2068ana_7\u2069');
});
