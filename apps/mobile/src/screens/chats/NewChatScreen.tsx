import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';
import { ContactPicker } from '../contacts/ContactPicker';

export function NewChatScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openChat = (id: string) =>
    navigation.dispatch(StackActions.replace('Conversation', { kind: 'direct', id }));
  return (
    <Screen header={<AppBar title={t('chats.newChat')} />} scroll={false}>
      <ContactPicker onPick={openChat} />
    </Screen>
  );
}
