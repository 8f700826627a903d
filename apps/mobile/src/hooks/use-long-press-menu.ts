import { useTranslation } from 'react-i18next';
import type { KeyDownEvent } from 'react-native';
import { showMenu, type Menu } from '../store/prompt';
import { usePlatform } from './services';

const isMenuKey = ({ nativeEvent: { key, shiftKey } }: KeyDownEvent) =>
  key === 'ContextMenu' || (shiftKey && key === 'Enter');

/** A menu behind a long press, with the props that offer it to a screen reader and a keyboard too. */
export function useLongPressMenu(menu: Menu) {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  function show() {
    haptics.play('tap');
    showMenu(menu);
  }
  const accessibilityActions = [{ name: 'longpress', label: t('common.more') }];
  function onKeyDownCapture(event: KeyDownEvent) {
    if (!isMenuKey(event)) return;
    event.preventDefault();
    event.stopPropagation();
    show();
  }
  return {
    show,
    accessibility: { accessibilityActions, onAccessibilityAction: show },
    keyboard: { onKeyDownCapture },
  };
}
