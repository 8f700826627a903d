// Hermes has no Intl.PluralRules, which i18next picks plural forms with.
import 'intl-pluralrules';
import { registerApp } from '@waxwing/mobile/native/register-app';
import { createDevPlatform } from './platform';

registerApp(createDevPlatform(process.env.WAXWING_SERVER_URL));
