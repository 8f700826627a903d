import type { GroupLine } from '@waxwing/client/groups/lines';
import type { GroupSettings } from '@waxwing/shared/groups/entries';
import { cleanName } from '@waxwing/shared/text';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useGroup } from '../../queries/groups';
import { useSeatNames } from '../../queries/names';

const SWITCHES = [
  'protection',
  'anonymousAllowed',
  'approveJoins',
  'onlyAdminsPost',
  'slowModeMs',
] as const;

function seatsIn(line: GroupLine) {
  if ('seatIds' in line) return line.seatIds;
  return 'seatId' in line ? [line.seatId] : [];
}

export function GroupLineWords({ groupId, line }: { groupId: string; line: GroupLine }) {
  const { t } = useTranslation();
  const mySeatId = useGroup(groupId).data?.mySeatId;
  const actor = 'by' in line ? line.by : undefined;
  const seatIds = seatsIn(line);
  const nameOf = useSeatNames(groupId, compact([actor, ...seatIds]));
  const call = (seatId: string, me: string) => (seatId === mySeatId ? me : nameOf(seatId));

  const by = actor ? call(actor, t('common.you')) : '';
  const names = seatIds.map((seatId) =>
    call(seatId, t(actor ? 'common.youAsObject' : 'common.you')),
  );
  const who = listNames(t, names, 'count' in line ? line.count - names.length : 0);

  switch (line.kind) {
    case 'turnover':
      return t('groups.lines.turnover', { joined: line.joined, left: line.left });
    case 'groupWiped':
      return t('conversation.lines.wiped', { by: call(line.by, t('common.youAsObject')) });
    case 'roleChanged':
      return t(`groups.lines.roleChanged.${line.role}`, { by, who });
    case 'settingsChanged':
      return describeSettings(t, by, line.settings);
    default:
      return t(`groups.lines.${line.kind}`, { by, who });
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

function describeSettings(t: TFunction, by: string, settings: Partial<GroupSettings>) {
  const switched = SWITCHES.filter((name) => settings[name] !== undefined).map((name) =>
    t(settings[name] ? 'groups.lines.turnedOn' : 'groups.lines.turnedOff', {
      by,
      setting: t(`groups.switches.${name}`),
    }),
  );
  const renamed =
    settings.name && t('groups.lines.renamed', { by, name: cleanName(settings.name) });
  return compact([renamed, ...switched]).join('\n');
}
