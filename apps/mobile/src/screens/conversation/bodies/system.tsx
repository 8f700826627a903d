import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import type { BodyProps, MessageType } from './message-type';

function SystemWords({ content: { line } }: BodyProps<'system'>) {
  const { t } = useTranslation();
  switch (line.kind) {
    case 'keyChanged':
    case 'expired':
      return t(`conversation.lines.${line.kind}`);
  }
}

function SystemBody(props: BodyProps<'system'>) {
  return (
    <Text variant="caption" tone="quiet" centered style={styles.line}>
      <SystemWords {...props} />
    </Text>
  );
}

export const systemMessage: MessageType<'system'> = {
  Body: SystemBody,
  Preview: SystemWords,
  isLine: true,
};

const styles = StyleSheet.create({ line: { paddingTop: space.m, paddingHorizontal: space.l } });
