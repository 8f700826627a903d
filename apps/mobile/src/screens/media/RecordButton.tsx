import { isLive } from '@waxwing/client/calls/call';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useAction } from '../../hooks/use-action';
import { usePermission } from '../../hooks/use-permission';
import { useCall } from '../../queries/calls';

export function RecordButton({ onAllowed }: { onAllowed: () => void }) {
  const { t } = useTranslation();
  const obtain = usePermission();
  const ask = useAction(async () => {
    if (await obtain('microphone')) onAllowed();
  });
  const isMicrophoneTaken = useCall(isLive);
  return (
    <IconButton
      icon="microphone"
      label={t('media.record')}
      disabled={isMicrophoneTaken}
      onPress={ask.run}
    />
  );
}
