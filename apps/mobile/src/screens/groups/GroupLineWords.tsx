import type { GroupLine } from '@waxwing/client/groups/lines';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../i18n/formats';
import { useGroup } from '../../queries/groups';
import { useSeatNames } from '../../queries/names';
import { describeLine, seatsIn } from './describe-line';
import { useUntil } from './use-until';

export function GroupLineWords({ groupId, line }: { groupId: string; line: GroupLine }) {
  return describeLine(line, {
    t: useTranslation().t,
    duration: useFormats().duration,
    until: useUntil(),
    mySeatId: useGroup(groupId).data?.mySeatId,
    nameOf: useSeatNames(groupId, seatsIn(line)),
  });
}
