// Hermes has no Intl.PluralRules, which i18next picks plural forms with.
import 'intl-pluralrules';
import { createPhonePlatform } from './src/native/phone-platform';
import { registerApp } from './src/native/register-app';

registerApp(createPhonePlatform(process.env.WAXWING_SERVER_URL));
