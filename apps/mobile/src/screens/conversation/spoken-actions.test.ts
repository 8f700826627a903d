import { expect, test } from 'vitest';
import { spokenActions } from './spoken-actions';

test('a screen reader can open the menu of a message, and each link in it', () => {
  const opened = [];
  const { accessibilityActions, onAccessibilityAction } = spokenActions(
    'See example.com/ferry, not ftp://example.org',
    {
      menu: { label: 'More options', show: () => opened.push('the menu') },
      openLink: (href) => opened.push(href),
    },
  );
  for (const { name } of accessibilityActions) {
    onAccessibilityAction({ nativeEvent: { actionName: name } });
  }
  expect(accessibilityActions.map(({ label }) => label)).toEqual([
    'More options',
    'example.com/ferry',
  ]);
  expect(opened).toEqual(['the menu', 'https://example.com/ferry']);
});
