import type { Call } from '@waxwing/client/calls/call';
import type { EndReason } from '@waxwing/client/calls/phase';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useMessenger } from '../../hooks/services';
import { useAnnouncement } from '../../hooks/use-announcement';
import { space } from '../../theme/tokens';
import { explainEnd } from './describe-call';
import { Portrait } from './Portrait';
import { usePermitted } from './use-permitted';

/** Long enough to read, and to catch a thumb that was already on its way to End. */
const FAREWELL_MS = 1500;

/** Stays if there is something to explain, and otherwise leaves by itself. */
export function EndedCall({ call, reason }: { call: Call; reason: EndReason }) {
  const { t } = useTranslation();
  const { calls } = useMessenger();
  const again = usePermitted((kind) => calls.start(call.chat, kind));
  const explanation = explainEnd(t, call);
  useAnnouncement(explanation ?? t('calls.status.ended'));
  useEffect(() => {
    if (explanation) return undefined;
    const timer = setTimeout(() => calls.dismiss(), reason === 'completed' ? FAREWELL_MS : 0);
    return () => clearTimeout(timer);
  }, [calls, explanation, reason]);

  return (
    <>
      <Portrait chat={call.chat} status={t('calls.status.ended')}>
        {explanation ? <Text centered>{explanation}</Text> : null}
      </Portrait>
      {explanation ? (
        <View style={styles.choices}>
          {reason !== 'removed' && (
            <Button label={t('calls.again')} onPress={() => again.run(call.kind)} />
          )}
          <Button variant="secondary" label={t('calls.close')} onPress={() => calls.dismiss()} />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ choices: { padding: space.l, gap: space.s } });
