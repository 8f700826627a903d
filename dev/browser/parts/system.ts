import type { Network } from '@waxwing/client/parts';
import { noop } from 'es-toolkit';
import { LocalPush } from '../../push/local-push';
import { LocalSystem } from '../../push/local-system';

const COLLECT_EVERY_MS = 500;

/** Push and notifications for a browser phone. Only its lock screen puts it to sleep. */
export function browserSystem(phoneName: string, network: Network) {
  const system = new LocalSystem((question) => confirm(question));
  const push = new LocalPush(phoneName);
  const isLocked = () => system.now.presence === 'background';
  let isOnline = true;
  network.watch((online) => (isOnline = online));

  function followTab() {
    if (!isLocked()) system.state.setState({ presence: document.hidden ? 'inactive' : 'active' });
  }
  document.addEventListener('visibilitychange', followTab);
  followTab();

  setInterval(() => {
    if (isLocked() && isOnline) push.collect(location.origin).catch(noop);
  }, COLLECT_EVERY_MS);

  const { lifecycle, notifications, callDisplay } = system;
  return { system, push, lifecycle, notifications, callDisplay };
}
