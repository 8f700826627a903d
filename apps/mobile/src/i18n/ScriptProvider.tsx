import { createContext, use, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../hooks/services';
import { languageIn } from './create-i18n';
import type { Direction } from './locale';
import type { Language } from '@waxwing/shared/languages';

interface Script {
  isLatin: boolean;
  direction: Direction;
}

const LATIN: Script = { isLatin: true, direction: 'ltr' };
const ARABIC: Script = { isLatin: false, direction: 'rtl' };
const HAN: Script = { isLatin: false, direction: 'ltr' };

const SCRIPTS: Record<Language, Script> = {
  en: LATIN,
  es: LATIN,
  pt: LATIN,
  ar: ARABIC,
  zh: HAN,
  ja: HAN,
};

const ScriptContext = createContext(LATIN);

/** Cheaper than `useTranslation`, for what every piece of text needs to know. */
export const useScript = () => use(ScriptContext);

export function ScriptProvider({ children }: PropsWithChildren) {
  const { i18n } = useTranslation();
  const { Layout } = usePlatform().locales;
  const script = SCRIPTS[languageIn(i18n)];
  return (
    <ScriptContext value={script}>
      <Layout locale={i18n.language} direction={script.direction}>
        {children}
      </Layout>
    </ScriptContext>
  );
}
