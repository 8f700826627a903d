import type { TFunction } from 'i18next';
import { Linking } from 'react-native';
import { openInApp } from '../../store/opened-link';
import { showToast } from '../../store/toast';

export function openLink(t: TFunction, href: string) {
  // An invite's secret must not go to another app that claims our scheme.
  if (openInApp(href)) return;
  Linking.openURL(href).catch(() => showToast(t('conversation.cannotOpenLink'), 'failed'));
}
