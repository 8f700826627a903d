import { capitalize } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createI18n } from '../../i18n/create-i18n';
import { createFormats } from '../../i18n/formats';
import { describeLine } from './describe-line';

const { t } = createI18n('en-GB');
const formats = createFormats(t, 'en-GB');
const local = (text) => new Date(text).getTime();
const wording = {
  t,
  duration: formats.duration,
  until: (at) => formats.deadline(at, local('2027-03-12T14:00')),
  mySeatId: 'me',
  nameOf: capitalize,
};
const byAna = (kind, rest) => ({ kind, by: 'ana', ...rest });

test.each([
  ['You created the group', { kind: 'founded', by: 'me' }],
  ['Ana added you and Ben', byAna('added', { seatIds: ['me', 'ben'], count: 2 })],
  ['You, Ben and 1,200 others joined', { kind: 'joined', seatIds: ['me', 'ben'], count: 1202 }],
  ['Ana removed Ben and 1 other', byAna('removed', { seatIds: ['ben'], count: 2 })],
  ['Ben left', { kind: 'left', seatId: 'ben' }],
  ['1,500 people joined, 1 person left', { kind: 'turnover', joined: 1500, left: 1 }],
  ['3 people left', { kind: 'turnover', joined: 0, left: 3 }],
  ['Ana made you an admin', byAna('roleChanged', { seatId: 'me', role: 'admin' })],
  [
    'Ana muted Ben until 14:10',
    byAna('muted', { seatId: 'ben', until: local('2027-03-12T14:10') }),
  ],
  ['Ana unmuted you', byAna('unmuted', { seatId: 'me' })],
  ['Ana turned on Protection', byAna('settingsChanged', { settings: { protection: true } })],
  [
    'Ana set Slow mode to 30 seconds',
    byAna('settingsChanged', { settings: { slowModeMs: 30_000 } }),
  ],
  ['Ana turned off Slow mode', byAna('settingsChanged', { settings: { slowModeMs: 0 } })],
  ['Ana renamed the group to {{by}}', byAna('settingsChanged', { settings: { name: '{{by}}' } })],
  ['Ana changed the description', byAna('described')],
  ['Ana dissolved the group', byAna('dissolved')],
  ['Ben started over. Security key changed', { kind: 'startedOver', seatId: 'ben' }],
  [
    'Ben started over. Security key changed, and an admin has yet to confirm it',
    { kind: 'startedOver', seatId: 'ben', awaitsAdmin: true },
  ],
  ['Ana confirmed a new key for Ben', byAna('keyConfirmed', { seatId: 'ben' })],
  [
    'Nobody rejected the new key for Ana, so it now counts',
    byAna('keyConfirmed', { seatId: 'ana' }),
  ],
  ['Ana rejected a new key for you', byAna('keyVetoed', { seatId: 'me' })],
  ['Ana rejected the new key from an earlier device', byAna('keyVetoed', { seatId: 'ana' })],
])('a line reads "%s"', (words, line) => {
  expect(describeLine(line, wording)).toBe(words);
});

test.each([
  ['es', 'Creaste el grupo', { kind: 'founded', by: 'me' }],
  ['es', 'Ana te añadió', byAna('added', { seatIds: ['me'], count: 1 })],
  ['pt', 'Ana adicionou você', byAna('added', { seatIds: ['me'], count: 1 })],
  ['pt', 'Ana e Ben entraram', { kind: 'joined', seatIds: ['ana', 'ben'], count: 2 }],
  ['ar', 'انضم شخصان، غادر 11 شخصًا', { kind: 'turnover', joined: 2, left: 11 }],
])('%s conjugates "%s"', (locale, words, line) => {
  expect(describeLine(line, { ...wording, t: createI18n(locale).t })).toBe(words);
});
