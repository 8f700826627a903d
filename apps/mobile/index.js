// Hermes has no Intl.PluralRules, which i18next picks plural forms with.
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createApp } from './src/create-app';
import { createPhonePlatform } from './src/native/phone-platform';

const { App } = createApp(createPhonePlatform(process.env.WAXWING_SERVER_URL));

AppRegistry.registerComponent(name, () => App);
