import { useNavigation } from '@react-navigation/native';
import type { Message } from '@waxwing/client/conversations/message';
import { useTranslation } from 'react-i18next';
import type { MenuChoice } from '../../store/prompt';

/** For someone else's anonymous post, whose author has no card to report them from. */
export function useReportAliasChoice(message: Message): MenuChoice | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { conversationId: groupId, anonymousAlias: alias, mine } = message;
  if (alias === undefined || mine) return undefined;
  const name = t('conversation.anonymous', { alias });
  return {
    label: t('about.report.title', { name }),
    icon: 'flag',
    onPress: () =>
      navigation.navigate('Report', { target: { kind: 'alias', groupId, alias }, name }),
  };
}
