import { whoCanAddMe } from '@waxwing/shared/accounts/profile';
import { useTranslation } from 'react-i18next';
import { AppBar } from '../../components/AppBar';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Screen } from '../../components/Screen';
import { useAccount, useClient } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';

export function WhoCanAddMeScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const update = useAction(useClient().updateAccount);
  return (
    <Screen header={<AppBar title={t('me.whoCanAddMe')} />}>
      {whoCanAddMe.options.map((choice) => (
        <ChoiceRow
          key={choice}
          role="radio"
          title={t(`me.whoCanAddMeChoices.${choice}`)}
          subtitle={t(`me.whoCanAddMeHints.${choice}`)}
          selected={choice === account.whoCanAddMe}
          disabled={update.busy}
          onPress={() => update.run({ whoCanAddMe: choice })}
        />
      ))}
    </Screen>
  );
}
