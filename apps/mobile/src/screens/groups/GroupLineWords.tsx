import type { GroupLine } from '@waxwing/client/groups/lines';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../i18n/formats';
import { useGroup } from '../../queries/groups';
import { useSeatNames } from '../../queries/names';
import { describeLine, seatsIn } from './describe-line';

interface GroupLineProps {
  groupId: string;
  line: GroupLine;
  sentAt: number;
}

export function GroupLineWords({ groupId, line, sentAt }: GroupLineProps) {
  const { duration, deadline } = useFormats();
  return describeLine(line, {
    t: useTranslation().t,
    duration,
    until: (at) => deadline(at, sentAt),
    mySeatId: useGroup(groupId).data?.mySeatId,
    nameOf: useSeatNames(groupId, seatsIn(line)),
  });
}
