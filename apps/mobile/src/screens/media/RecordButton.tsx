import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useAction } from '../../hooks/use-action';
import { usePermission } from '../../hooks/use-permission';
import { useOutsideCalls } from './use-outside-calls';

export function RecordButton({ onAllowed }: { onAllowed: () => void }) {
  const { t } = useTranslation();
  const obtain = usePermission();
  const ask = useAction(
    useOutsideCalls(async () => {
      if (await obtain('microphone')) onAllowed();
    }),
  );
  return <IconButton icon="microphone" label={t('media.record')} onPress={ask.run} />;
}
