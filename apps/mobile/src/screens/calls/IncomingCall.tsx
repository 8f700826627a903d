import type { Call } from '@waxwing/client/calls/call';
import type { CallKind } from '@waxwing/shared/calls/session';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useMessenger, usePlatform } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { useIsWatched } from '../../hooks/use-is-watched';
import { useAuthorName } from '../../queries/names';
import { space } from '../../theme/tokens';
import { CallControl } from './CallControl';
import { KIND_ICONS } from './describe-call';
import { Portrait } from './Portrait';
import { usePermitted } from './use-permitted';

export function IncomingCall({ call: { chat, kind, from } }: { call: Call }) {
  const { t } = useTranslation();
  const { calls } = useMessenger();
  const { ring } = usePlatform().callMedia;
  const starter = useAuthorName(chat, { mine: false, senderId: from });
  const accept = usePermitted((as: CallKind) => calls.accept({ camera: as === 'video' }));
  const decline = useAction(() => calls.decline());
  const isWatched = useIsWatched();
  useEffect(() => (isWatched ? ring() : undefined), [ring, isWatched]);

  return (
    <>
      <Portrait chat={chat} status={t(`calls.incoming.${kind}`)} ringing>
        {starter !== '' && <Text centered>{t('calls.isCalling', { name: starter })}</Text>}
        <View style={styles.assurance}>
          <Icon name="lock" size={14} tone="quiet" />
          <Text variant="caption" tone="quiet">
            {t('calls.encrypted')}
          </Text>
        </View>
      </Portrait>
      <View style={styles.choices}>
        <View style={styles.answers}>
          <CallControl
            large
            act="end"
            icon="hangUp"
            label={t('calls.decline')}
            onPress={decline.run}
          />
          <CallControl
            large
            act="accept"
            icon={KIND_ICONS[kind]}
            label={t('calls.accept')}
            onPress={() => accept.run(kind)}
          />
        </View>
        {kind === 'video' && (
          <Button
            variant="quiet"
            label={t('calls.acceptWithoutCamera')}
            onPress={() => accept.run('voice')}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  assurance: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  choices: { padding: space.l },
  answers: { flexDirection: 'row', paddingBottom: space.l },
});
