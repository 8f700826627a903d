import { useTranslation } from 'react-i18next';
import { showMenu, type Menu } from '../store/prompt';
import { usePlatform } from './services';

/** A menu behind a long press, with the props that offer it to a screen reader too. */
export function useLongPressMenu(menu: Menu) {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  function show() {
    haptics.play('tap');
    showMenu(menu);
  }
  const accessibilityActions = [{ name: 'longpress', label: t('common.more') }];
  return { show, accessibility: { accessibilityActions, onAccessibilityAction: show } };
}
