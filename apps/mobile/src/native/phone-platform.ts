import * as FileSystem from '@dr.pogodin/react-native-fs';
import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform as System } from 'react-native';
import * as Picker from 'react-native-image-picker';
import * as Keychain from 'react-native-keychain';
import { createSound } from 'react-native-nitro-sound';
import SQLite from 'react-native-sqlite-storage';
import type { Platform } from '../platform';
import { createAudio } from './audio';
import { createBackgroundParts } from './background-parts';
import { createBilling } from './billing';
import { callMedia } from './call-media';
import { clipboard } from './clipboard';
import { deviceInfo } from './device-info';
import { createFiles } from './files';
import { haptics } from './haptics';
import { createImagePicker } from './image-picker';
import { createKeyStore } from './key-store';
import { links } from './links';
import { locales } from './locales';
import { createNetwork } from './network';
import { permissions } from './permissions';
import { primitives } from './primitives';
import { createScratch } from './scratch';
import { settingsStore } from './settings-store';
import { nativeBilling } from './specs/NativeBilling';
import { createSql } from './sql';

export function createPhonePlatform(serverUrl: string): Platform {
  const scratch = createScratch(FileSystem);
  return {
    serverUrl,
    sql: createSql(SQLite),
    keyStore: createKeyStore(Keychain),
    settingsStore,
    files: createFiles(FileSystem),
    primitives,
    network: createNetwork(NetInfo, AppState),
    openSocket: (url) => new WebSocket(url),
    clock: Date.now,
    callMedia,
    clipboard,
    links,
    locales,
    haptics,
    deviceInfo,
    permissions,
    billing: createBilling(nativeBilling, System.OS === 'ios' ? 'app_store' : 'play', AppState),
    imagePicker: createImagePicker(Picker, scratch),
    audio: createAudio(createSound, scratch),
    ...createBackgroundParts(),
  };
}
