import type { Group } from '@waxwing/client/groups/view';
import { MAX_SLOW_MODE_MS } from '@waxwing/shared/groups/limits';
import { MINUTE_MS, SECOND_MS } from '@waxwing/shared/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { MenuHint } from '../../../components/MenuHint';
import { SectionLabel } from '../../../components/SectionLabel';
import { SwitchRow } from '../../../components/SwitchRow';
import { useMessenger } from '../../../hooks/services';
import { useAction } from '../../../hooks/use-action';
import { useFormats } from '../../../i18n/formats';
import { showMenu } from '../../../store/prompt';
import { moderates } from '../my-place';

const SLOW_MODES_MS = [
  0,
  10 * SECOND_MS,
  30 * SECOND_MS,
  MINUTE_MS,
  5 * MINUTE_MS,
  15 * MINUTE_MS,
  MAX_SLOW_MODE_MS,
];

interface ControlProps {
  group: Group;
  mayChange: boolean;
}

/** Every member sees how the group is set, and can change what their role allows. */
export function GroupControls({ group }: { group: Group }) {
  const { t } = useTranslation();
  const forOwner = { group, mayChange: group.myRole === 'owner' };
  const forAdmins = { group, mayChange: moderates(group) };
  return (
    <>
      <SectionLabel>{t(`groups.controls.${group.myRole}`)}</SectionLabel>
      <GroupSwitch name="protection" {...forOwner} />
      <GroupSwitch name="anonymousAllowed" {...forOwner} />
      <GroupSwitch name="approveJoins" {...forAdmins} />
      <GroupSwitch name="onlyAdminsPost" {...forAdmins} />
      <SlowModeRow {...forAdmins} />
    </>
  );
}

interface GroupSwitchProps extends ControlProps {
  name: 'protection' | 'anonymousAllowed' | 'approveJoins' | 'onlyAdminsPost';
}

function GroupSwitch({ group, name, mayChange }: GroupSwitchProps) {
  const { t } = useTranslation();
  const { groups } = useMessenger();
  const [wanted, setWanted] = useState(group[name]);
  const change = useAction((value: boolean) => groups.changeSettings(group.id, { [name]: value }));
  const row = { title: t(`groups.switches.${name}`), subtitle: t(`groups.switchHints.${name}`) };
  if (!mayChange) return <ListRow {...row} value={t(group[name] ? 'groups.on' : 'groups.off')} />;
  return (
    <SwitchRow
      {...row}
      value={change.busy ? wanted : group[name]}
      onChange={(value) => {
        if (change.busy) return;
        setWanted(value);
        change.run(value);
      }}
    />
  );
}

function SlowModeRow({ group, mayChange }: ControlProps) {
  const { t } = useTranslation();
  const { groups } = useMessenger();
  const formats = useFormats();
  const change = useAction((slowModeMs: number) => groups.changeSettings(group.id, { slowModeMs }));
  const describe = (waitMs: number) => (waitMs > 0 ? formats.duration(waitMs) : t('groups.off'));
  const title = t('groups.switches.slowModeMs');
  const offerChoices = () =>
    showMenu({
      title,
      content: <MenuHint>{t('groups.slowModeHint')}</MenuHint>,
      choices: SLOW_MODES_MS.map((waitMs) => ({
        label: describe(waitMs),
        selected: waitMs === group.slowModeMs,
        onPress: () => {
          if (waitMs !== group.slowModeMs) change.run(waitMs);
        },
      })),
    });
  return (
    <ListRow
      title={title}
      subtitle={t('groups.switchHints.slowModeMs')}
      value={describe(group.slowModeMs)}
      busy={change.busy}
      drillDown={mayChange}
      onPress={mayChange ? offerChoices : undefined}
    />
  );
}
