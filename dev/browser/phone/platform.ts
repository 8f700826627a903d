import { version } from '@waxwing/mobile/package.json';
import { dumpSql } from '../../stand-ins/dump-sql';
import { switchableNetwork } from '../../stand-ins/switchable-network';
import { remoteCounter } from '../../stores/counter';
import { LocalBilling } from '../../stores/local-billing';
import { fetchDatabaseId } from '../dev-api';
import { audio } from '../parts/audio';
import { callMedia } from '../parts/call-media';
import { clipboard } from '../parts/clipboard';
import { haptics } from '../parts/haptics';
import { imagePicker } from '../parts/image-picker';
import { indexedFiles } from '../parts/indexed-files';
import { indexedStore } from '../parts/indexed-store';
import { links } from '../parts/links';
import { locales } from '../parts/locales';
import { opfsSql } from '../parts/opfs-sql';
import { switchablePermissions } from '../parts/permissions';
import { browserSystem } from '../parts/system';
import { webPrimitives } from '../parts/web-primitives';
import type { BrowserPlatform } from './handle';

export async function browserPlatform(device: string): Promise<BrowserPlatform> {
  const storageName = `${await fetchDatabaseId()}/${device}`;
  const sql = await opfsSql(storageName);
  const keyStore = indexedStore(`${storageName}/keys`);
  const settingsStore = indexedStore(`${storageName}/settings`);

  // It starts online whatever the browser says, because loopback needs no network.
  const network = switchableNetwork((url) => new WebSocket(url));
  addEventListener('online', () => network.setOnline(true));
  addEventListener('offline', () => network.setOnline(false));

  return {
    serverUrl: `${location.origin}/api`,
    sql,
    files: indexedFiles(`${storageName}/files`),
    keyStore,
    settingsStore,
    primitives: webPrimitives,
    network,
    openSocket: network.openSocket,
    clock: () => Date.now(),
    callMedia,
    clipboard,
    links,
    locales,
    haptics,
    permissions: switchablePermissions(),
    billing: new LocalBilling(remoteCounter('/store'), indexedStore(`${storageName}/store`)),
    imagePicker,
    audio,
    ...browserSystem(crypto.randomUUID(), network),
    deviceInfo: { appVersion: version, model: `Browser (${device})` },
    dumpStorage: async () =>
      (await Promise.all([dumpSql(sql), keyStore.dump(), settingsStore.dump()])).join('\n'),
  };
}
