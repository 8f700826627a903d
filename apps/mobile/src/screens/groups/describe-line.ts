import type { GroupLine } from '@waxwing/client/groups/lines';
import type { GroupSettings } from '@waxwing/shared/groups/entries';
import { cleanName } from '@waxwing/shared/text';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

interface Wording {
  t: TFunction;
  duration: (ms: number) => string;
  until: (at: number) => string;
  mySeatId: string | undefined;
  nameOf: (seatId: string) => string;
}

const SWITCHES = [
  'protection',
  'anonymousAllowed',
  'approveJoins',
  'onlyAdminsPost',
  'slowModeMs',
] as const;

const actorOf = (line: GroupLine) => ('by' in line ? line.by : undefined);

function subjectsOf(line: GroupLine) {
  if ('seatIds' in line) return line.seatIds;
  return 'seatId' in line ? [line.seatId] : [];
}

export const seatsIn = (line: GroupLine) => compact([actorOf(line), ...subjectsOf(line)]);

/** Lets a language conjugate the verb, where putting "you" in place of a name is not enough. */
function contextOf(line: GroupLine, mySeatId = '') {
  const subjects = subjectsOf(line);
  if (actorOf(line) === mySeatId) return 'byMe';
  if (subjects.includes(mySeatId)) return subjects.length > 1 ? 'toUs' : 'toMe';
  return subjects.length > 1 ? 'several' : undefined;
}

interface Cast {
  by: string;
  who: string;
  context: ReturnType<typeof contextOf>;
}

export function describeLine(line: GroupLine, wording: Wording): string {
  const { t, mySeatId, nameOf } = wording;
  const call = (seatId: string, me: string) => (seatId === mySeatId ? me : nameOf(seatId));
  const actor = actorOf(line);
  const by = actor ? call(actor, t('common.you')) : '';
  const me = t(actor ? 'common.youAsObject' : 'common.you');
  const names = subjectsOf(line).map((seatId) => call(seatId, me));
  const who = listNames(t, names, 'count' in line ? line.count - names.length : 0);
  const cast = { by, who, context: contextOf(line, mySeatId) } satisfies Cast;

  switch (line.kind) {
    case 'turnover':
      return compact([
        line.joined > 0 && t('groups.lines.manyJoined', { count: line.joined }),
        line.left > 0 && t('groups.lines.manyLeft', { count: line.left }),
      ]).join(t('groups.comma'));
    case 'roleChanged':
      return t(`groups.lines.roleChanged.${line.role}`, cast);
    case 'muted':
      return t('groups.lines.muted', { ...cast, time: wording.until(line.until) });
    case 'settingsChanged':
      return describeSettings(line.settings, cast, wording);
    case 'startedOver':
      return t(`groups.lines.${line.awaitsAdmin ? 'keyClaimed' : 'startedOver'}`, cast);
    case 'keyConfirmed':
    case 'keyVetoed':
      return t(`groups.lines.${line.kind}.${line.by === line.seatId ? 'own' : 'other'}`, cast);
    default:
      return t(`groups.lines.${line.kind}`, cast);
  }
}

/** Hermes has no Intl.ListFormat. */
function listNames(t: TFunction, names: string[], unnamed: number): string {
  const all = unnamed > 0 ? [...names, t('groups.others', { count: unnamed })] : names;
  const last = all.at(-1) ?? '';
  return all.length > 1
    ? t('groups.and', { first: all.slice(0, -1).join(t('groups.comma')), last })
    : last;
}

function describeSettings(settings: Partial<GroupSettings>, cast: Cast, { t, duration }: Wording) {
  const switched = SWITCHES.map((name) => {
    const value = settings[name];
    const setting = t(`groups.switches.${name}`);
    if (value === undefined) return undefined;
    if (!value) return t('groups.lines.turnedOff', { ...cast, setting });
    return value === true
      ? t('groups.lines.turnedOn', { ...cast, setting })
      : t('groups.lines.setTo', { ...cast, setting, value: duration(value) });
  });
  const renamed =
    settings.name && t('groups.lines.renamed', { ...cast, name: cleanName(settings.name) });
  return compact([renamed, ...switched]).join('\n');
}
