import type { Profile } from '@waxwing/shared/accounts/profile';
import { useContact } from '../../queries/contacts';
import { PersonCard } from './PersonCard';

export function FoundPerson({ person }: { person: Profile }) {
  return <PersonCard person={person} state={useContact(person.id).data?.state} />;
}
