import type { TextStore } from '@waxwing/client/parts';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { LanguageChoice } from '../i18n/locale';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** Choices that belong to this phone rather than to the account. They are stored unsealed. */
export interface Preferences {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
  language: LanguageChoice;
  setLanguage: (language: LanguageChoice) => void;
  dismissedHints: string[];
  dismissHint: (hint: string) => void;
}

export const createPreferences = ({ get, set, remove }: TextStore) =>
  createStore<Preferences>()(
    persist(
      (update) => ({
        appearance: 'system',
        setAppearance: (appearance) => void update({ appearance }),
        language: 'system',
        setLanguage: (language) => void update({ language }),
        dismissedHints: [],
        dismissHint: (hint) =>
          void update(({ dismissedHints }) => ({ dismissedHints: [...dismissedHints, hint] })),
      }),
      {
        name: 'preferences',
        version: 1,
        storage: createJSONStorage(() => ({ getItem: get, setItem: set, removeItem: remove })),
      },
    ),
  );
