import type { Tab } from '../../support/browser/phone';
import { reviewScreen } from '../access';
import { button, field, tab } from '../gestures';

/** The gestures, bound to one phone, for tests that walk through many forms. */
export function controlsOf(phone: Pick<Tab, 'page' | 'screenshot'>) {
  const shown = (text: string | RegExp) => phone.page.getByText(text).filter({ visible: true });
  return {
    shown,
    sees: (text: string | RegExp) => shown(text).first().waitFor(),
    field: (name: string) => field(phone, name),
    press: (name: string | RegExp) => button(phone, name).click(),
    openTab: (name: string) => tab(phone, name).click(),
    review: (name: string) => reviewScreen(phone, name),
  };
}
