import type { KeyClaim, Member } from '@waxwing/client/groups/members';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { useMessenger } from '../../../hooks/services';
import { useUntil } from '../../../hooks/use-until';
import { useConfirmed } from '../use-confirmed';

function useClaimWords({ maturesAt }: KeyClaim, reader: 'holder' | 'admin') {
  const { t } = useTranslation();
  const until = useUntil();
  return maturesAt
    ? {
        title: t('groups.claim.waiting.title'),
        message: t(`groups.claim.waiting.${reader}`, { time: until(maturesAt) }),
      }
    : { title: t('groups.claim.vetoed.title'), message: t(`groups.claim.vetoed.${reader}`) };
}

/** After my own Start over. */
export function OwnKeyClaim({ claim }: { claim: KeyClaim }) {
  return <Callout icon="key" {...useClaimWords(claim, 'holder')} />;
}

interface ReviewProps {
  groupId: string;
  member: Member;
  claim: KeyClaim;
}

/** After another's Start over: only the server says that the new key is theirs. */
export function KeyClaimReview({ groupId, member: { seatId, nickname }, claim }: ReviewProps) {
  const { t } = useTranslation();
  const { groups } = useMessenger();
  const confirm = useConfirmed('confirmKey', () => groups.confirmKey(groupId, seatId), nickname);
  const veto = useConfirmed('vetoKey', () => groups.vetoKey(groupId, seatId), nickname);
  return (
    <Callout icon="key" {...useClaimWords(claim, 'admin')}>
      <Button variant="secondary" label={t('groups.claim.confirm')} {...confirm} />
      {claim.maturesAt !== undefined && (
        <Button variant="danger" label={t('groups.claim.veto')} {...veto} />
      )}
    </Callout>
  );
}
