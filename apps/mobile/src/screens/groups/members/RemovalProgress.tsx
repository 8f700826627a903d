import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { ProgressBar } from '../../../components/ProgressBar';
import { useRemovalProgress } from './use-removal';

export function RemovalProgress({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const progress = useRemovalProgress((byGroup) => byGroup[groupId]);
  if (!progress) return null;
  const { done, total } = progress;
  const title = t('groups.removal.rekeying');
  return (
    <Callout
      icon="key"
      title={title}
      message={total > 0 ? t('groups.removal.sealed', progress) : t('groups.removal.starting')}
    >
      <ProgressBar label={title} fraction={total > 0 ? done / total : 0} />
    </Callout>
  );
}
