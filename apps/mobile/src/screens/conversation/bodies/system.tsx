import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { useAuthorName } from '../../../queries/names';
import { space } from '../../../theme/tokens';
import { GroupLineWords } from '../../groups/GroupLineWords';
import type { BodyProps, MessageType } from './message-type';

const NOBODY = { mine: false };

function SystemWords({ chat, content: { line } }: BodyProps<'system'>) {
  const { t } = useTranslation();
  const author = line.kind === 'wiped' || line.kind === 'lifetime' ? line.by : NOBODY;
  const by = useAuthorName(chat, author);
  switch (line.kind) {
    case 'keyChanged':
    case 'expired':
      return t(`conversation.lines.${line.kind}`);
    case 'wiped':
      return t('conversation.lines.wiped', { by: author.mine ? t('common.youAsObject') : by });
    case 'lifetime':
      return t(`conversation.lines.${line.lifetimeMs > 0 ? 'lifetimeOn' : 'lifetimeOff'}`, { by });
    default:
      return <GroupLineWords groupId={chat.id} line={line} />;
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
