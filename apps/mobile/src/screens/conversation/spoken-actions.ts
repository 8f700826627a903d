import { createContext } from 'react';
import type { AccessibilityActionEvent, AccessibilityProps } from 'react-native';
import { linksIn } from './spans';

/** For the controls in a bubble, which a screen reader stops at in place of the bubble. */
export const SpokenActionsContext = createContext<Pick<AccessibilityProps, 'accessibilityActions'>>(
  {},
);

interface Choices {
  menu: { label: string; show: () => void };
  openLink: (href: string) => void;
}

/** A screen reader takes a bubble as one whole, so its links are offered beside its menu. */
export function spokenActions(text: string, { menu, openLink }: Choices) {
  const links = linksIn(text).map(({ href, value }) => ({ name: href, label: value }));
  return {
    accessibilityActions: [{ name: 'longpress', label: menu.label }, ...links],
    onAccessibilityAction: ({ nativeEvent: { actionName } }: AccessibilityActionEvent) =>
      actionName === 'longpress' ? menu.show() : openLink(actionName),
  };
}
