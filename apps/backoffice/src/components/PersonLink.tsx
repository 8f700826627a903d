import type { Person } from '@waxwing/shared/support/records';
import { Link } from 'wouter';

export const nameOf = ({ nickname }: Person) => nickname || 'No nickname yet';

/** Always with the ID, since anyone can take anyone's nickname. */
export function PersonLink({ person }: { person: Person | null }) {
  if (!person) return <span className="quiet">Deleted account</span>;
  return (
    <>
      <Link href={`/accounts/${person.id}`}>
        <strong dir="auto">{nameOf(person)}</strong>
      </Link>{' '}
      <span className="quiet">{person.publicId}</span>
    </>
  );
}
