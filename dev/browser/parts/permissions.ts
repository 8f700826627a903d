import type { Permission, Permissions } from '@waxwing/mobile/media/parts';
import { createStore } from 'zustand/vanilla';

export type SwitchablePermissions = ReturnType<typeof switchablePermissions>;

/** Plays the phone's own permissions. The browser still asks for its own when a device is opened. */
export function switchablePermissions() {
  const denied = createStore<Record<Permission, boolean>>(() => ({
    camera: false,
    microphone: false,
  }));
  const permissions: Permissions = {
    request: (permission) => Promise.resolve(!denied.getState()[permission]),
    openSettings() {
      if (confirm('Settings: allow the camera and the microphone?'))
        denied.setState(denied.getInitialState());
      return Promise.resolve();
    },
  };
  return { ...permissions, denied };
}
