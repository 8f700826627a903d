import { LANGUAGES } from '@waxwing/shared/languages';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { usePreferences } from '../../hooks/services';
import { LANGUAGE_NAMES, type LanguageChoice } from '../../i18n/locale';
import { showMenu } from '../../store/prompt';

const CHOICES: LanguageChoice[] = ['system', ...LANGUAGES];

export function LanguageRow() {
  const { t } = useTranslation();
  const { language, setLanguage } = usePreferences((preferences) => preferences);
  const nameOf = (choice: LanguageChoice) =>
    choice === 'system' ? t('me.phoneLanguage') : LANGUAGE_NAMES[choice];
  const choose = () =>
    showMenu({
      title: t('me.language'),
      choices: CHOICES.map((choice) => ({
        label: nameOf(choice),
        selected: choice === language,
        onPress: () => setLanguage(choice),
      })),
    });
  return <ListRow drillDown title={t('me.language')} value={nameOf(language)} onPress={choose} />;
}
