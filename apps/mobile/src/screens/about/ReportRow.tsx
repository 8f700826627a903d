import { useNavigation } from '@react-navigation/native';
import type { ReportTarget } from '@waxwing/shared/support/report';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';

export function ReportRow({ target, name }: { target: ReportTarget; name: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      destructive
      title={t(target.kind === 'group' ? 'about.report.group' : 'about.report.action')}
      onPress={() => navigation.navigate('Report', { target, name })}
    />
  );
}
