import { PageHeading } from '../../components/PageHeading';
import { AuditTrail } from './AuditTrail';

export function AuditPage() {
  return (
    <>
      <PageHeading title="Audit trail" subtitle="What every operator did. Nobody can edit it." />
      <AuditTrail />
    </>
  );
}
