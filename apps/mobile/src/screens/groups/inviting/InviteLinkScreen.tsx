import type { Group } from '@waxwing/client/groups/view';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppBar } from '../../../components/AppBar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { QrCode } from '../../../components/QrCode';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useMessenger, usePlatform } from '../../../hooks/services';
import { useAction } from '../../../hooks/use-action';
import { useCopy } from '../../../hooks/use-copy';
import { useInviteLinks } from '../../../queries/groups';
import { space } from '../../../theme/tokens';
import { GroupGate, type GroupScreenProps } from '../GroupGate';
import { OpenLinks } from './OpenLinks';

export function InviteLinkScreen({ route }: GroupScreenProps) {
  const { t } = useTranslation();
  const title = t('groups.link.title');
  return (
    <GroupGate {...route.params} adminsOnly title={title}>
      {(group) => (
        <Screen stage header={<AppBar title={title} />}>
          <InviteLinks group={group} />
        </Screen>
      )}
    </GroupGate>
  );
}

function InviteLinks({ group }: { group: Group }) {
  return (
    <Loaded query={useInviteLinks(group.id)}>
      {(links) => {
        const url = links.flatMap((link) => link.url ?? []).at(-1);
        return (
          <>
            {url ? <MyLink group={group} url={url} /> : <NoLink group={group} />}
            {links.length > 0 && <OpenLinks group={group} links={links} />}
          </>
        );
      }}
    </Loaded>
  );
}

const termsOf = ({ approveJoins }: Group) =>
  approveJoins ? 'groups.link.withApproval' : 'groups.link.withoutApproval';

function NoLink({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { groups } = useMessenger();
  const { run, busy } = useAction(() => groups.links.create(group.id));
  return (
    <EmptyState
      icon="qrCode"
      title={t('groups.link.none')}
      message={t(termsOf(group))}
      action={{ label: t('groups.link.create'), busy, onPress: run }}
    />
  );
}

function MyLink({ group, url }: { group: Group; url: string }) {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const copy = useCopy();
  const share = useAction(() =>
    links.share(`${t('groups.link.invitation', { name: group.name })}\n${url}`),
  );
  return (
    <View style={styles.link}>
      <View style={styles.code}>
        <QrCode value={url} label={t('groups.link.qrCode')} />
      </View>
      <Text variant="title" centered>
        {group.name}
      </Text>
      <Text variant="caption" tone="quiet" centered style={styles.terms}>
        {t(termsOf(group))}
      </Text>
      <Button label={t('groups.link.share')} onPress={share.run} />
      <Button variant="secondary" label={t('groups.link.copy')} onPress={() => copy(url)} />
    </View>
  );
}

const styles = StyleSheet.create({
  link: { gap: space.s, paddingHorizontal: space.l },
  code: { alignItems: 'center', paddingTop: space.xl, paddingBottom: space.s },
  terms: { paddingBottom: space.m },
});
