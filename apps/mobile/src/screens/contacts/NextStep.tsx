import { useNavigation } from '@react-navigation/native';
import type { Profile } from '@waxwing/shared/accounts/profile';
import type { ContactState } from '@waxwing/shared/contacts/contact';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { useMessenger } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';

interface StepProps extends Pick<ButtonProps, 'label' | 'variant'> {
  take: () => Promise<void>;
}

function Step({ take, ...button }: StepProps) {
  const { busy, run } = useAction(take);
  return <Button {...button} busy={busy} onPress={run} />;
}

/** What I can do next about a person, given how we stand. */
export function NextStep({ person, state }: { person: Profile; state?: ContactState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contacts } = useMessenger();
  const { id, publicId } = person;
  const remove = () => contacts.remove(id);
  const openChat = () => navigation.navigate('Conversation', { kind: 'direct', id }, { pop: true });

  switch (state) {
    case undefined:
      return <Step label={t('contacts.sendRequest')} take={() => contacts.request(publicId)} />;
    case 'pending_out':
      return <Step variant="secondary" label={t('contacts.withdraw')} take={remove} />;
    case 'pending_in':
      return (
        <>
          <Step label={t('contacts.accept')} take={() => contacts.accept(id)} />
          <Step variant="secondary" label={t('contacts.decline')} take={remove} />
        </>
      );
    case 'accepted':
      return <Button label={t('contacts.message')} onPress={openChat} />;
    case 'blocked':
      return (
        <Step variant="secondary" label={t('contacts.unblock')} take={() => contacts.unblock(id)} />
      );
  }
}
