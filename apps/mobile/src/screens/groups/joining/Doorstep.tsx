import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppBar } from '../../../components/AppBar';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { space } from '../../../theme/tokens';
import { GroupHeading } from '../GroupHeading';

interface DoorstepProps extends ComponentProps<typeof GroupHeading> {
  refusal?: string;
  message: string;
  footer: ReactNode;
}

/** A group as it is seen from outside: before joining, and while waiting to be let in. */
export function Doorstep({ refusal, message, footer, children, ...group }: DoorstepProps) {
  const { t } = useTranslation();
  useAnnouncement(refusal);
  return (
    <Screen stage header={<AppBar title={t('groups.join.title')} />} footer={footer}>
      <View style={styles.middle}>
        <GroupHeading {...group} />
        <View style={styles.words}>
          {children}
          {refusal ? (
            <Text role="alert" variant="subtitle" tone="danger" centered>
              {refusal}
            </Text>
          ) : null}
          <Text tone="quiet" centered>
            {message}
          </Text>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.xxxl },
  words: { gap: space.m, paddingHorizontal: space.xxl },
});
