import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { describeCall } from '../../calls/describe-call';
import { GroupLineWords } from '../../groups/GroupLineWords';
import { ActWords } from './ActWords';
import type { BodyProps, MessageType } from './message-type';

function SystemWords({ chat, message, content: { line } }: BodyProps<'system'>) {
  const { t } = useTranslation();
  switch (line.kind) {
    case 'keyChanged':
    case 'expired':
    case 'unopened':
      return t(`conversation.lines.${line.kind}`);
    case 'wiped':
    case 'lifetime':
      return <ActWords chat={chat} message={message} act={line} />;
    case 'call':
      return describeCall(t, line);
    default:
      return <GroupLineWords groupId={chat.id} line={line} sentAt={message.sentAt} />;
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

const styles = StyleSheet.create({ line: { paddingTop: space.m, paddingHorizontal: space.xxl } });
