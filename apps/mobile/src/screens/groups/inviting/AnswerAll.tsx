import type { JoinRequest } from '@waxwing/shared/groups/endpoints';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useMessenger } from '../../../hooks/services';
import { space } from '../../../theme/tokens';
import { useConfirmed } from '../use-confirmed';

interface AnswerAllProps {
  groupId: string;
  /** The oldest of `total`. */
  requests: JoinRequest[];
  total: number;
}

export function AnswerAll({ groupId, requests, total }: AnswerAllProps) {
  const { t } = useTranslation();
  const { groups } = useMessenger();
  const seatIds = requests.map(({ seatId }) => seatId);
  const listed = seatIds.length;
  const approve = useConfirmed(
    'approveAll',
    () => groups.requests.approveAll(groupId),
    t('groups.requests.count', { count: total }),
  );
  const decline = useConfirmed(
    'declineAll',
    () => groups.requests.decline(groupId, seatIds),
    t('groups.requests.count', { count: listed }),
  );
  return (
    <View style={styles.buttons}>
      <View style={styles.button}>
        <Button
          variant="secondary"
          label={t(`groups.requests.${listed < total ? 'declineOldest' : 'declineAll'}`, {
            listed,
          })}
          disabled={approve.busy}
          {...decline}
        />
      </View>
      <View style={styles.button}>
        <Button label={t('groups.requests.approveAll')} disabled={decline.busy} {...approve} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  button: { flexGrow: 1 },
});
