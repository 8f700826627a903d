import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import * as Keychain from 'react-native-keychain';
import SQLite from 'react-native-sqlite-storage';
import type { Platform } from '../platform';
import { clipboard } from './clipboard';
import { deviceInfo } from './device-info';
import { haptics } from './haptics';
import { createKeyStore } from './key-store';
import { createNetwork } from './network';
import { primitives } from './primitives';
import { settingsStore } from './settings-store';
import { createSql } from './sql';

export function createPhonePlatform(serverUrl: string): Platform {
  return {
    serverUrl,
    sql: createSql(SQLite),
    keyStore: createKeyStore(Keychain),
    settingsStore,
    primitives,
    network: createNetwork(NetInfo, AppState),
    openSocket: (url) => new WebSocket(url),
    clock: Date.now,
    clipboard,
    haptics,
    deviceInfo,
  };
}
