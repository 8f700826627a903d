import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { LinkPreview } from '@waxwing/shared/groups/endpoints';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../../components/AppBar';
import { Button } from '../../../components/Button';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useMessenger } from '../../../hooks/services';
import { useAction } from '../../../hooks/use-action';
import { useLinkPreview, usePendingJoins } from '../../../queries/groups';
import { Doorstep } from './Doorstep';

/** What a link leads to. Nobody in the group learns of me until I press the button. */
export function InvitationScreen({ route }: StaticScreenProps<{ link: string }>) {
  const { t } = useTranslation();
  const { link } = route.params;
  const query = useLinkPreview(link);
  if (query.data) return <Invitation key={link} link={link} preview={query.data} />;
  return (
    <Screen stage header={<AppBar title={t('groups.join.title')} />}>
      <Loaded query={query} refused={{ icon: 'link', title: t('groups.join.cannot') }}>
        {() => null}
      </Loaded>
    </Screen>
  );
}

function outlookOf({ state, full, approveJoins }: LinkPreview) {
  if (state) return state === 'member' ? 'member' : 'asked';
  if (full) return 'full';
  return approveJoins ? 'approval' : 'open';
}

function Invitation({ link, preview }: { link: string; preview: LinkPreview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groups } = useMessenger();
  const { groupId, name, memberCount } = preview;
  const outlook = outlookOf(preview);
  const isPending = usePendingJoins().data?.some((pending) => pending.groupId === groupId);
  const join = useAction(
    async () => {
      if (outlook !== 'asked' || !isPending) await groups.joining.join(link);
      if (navigation.isFocused())
        navigation.dispatch(StackActions.replace('Joining', { groupId, name }));
    },
    { inline: true },
  );
  return (
    <Doorstep
      groupId={groupId}
      name={name}
      status={t('groups.memberCount', { count: memberCount })}
      refusal={outlook === 'full' ? t('errors.FULL') : join.error}
      message={t(`groups.join.outlooks.${outlook}`)}
      footer={
        outlook !== 'full' && (
          <Button label={t(`groups.join.actions.${outlook}`)} busy={join.busy} onPress={join.run} />
        )
      }
    />
  );
}
