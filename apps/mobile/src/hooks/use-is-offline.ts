import { useEffect, useState } from 'react';
import { usePlatform } from './services';

export function useIsOffline() {
  const { network } = usePlatform();
  const [online, setOnline] = useState(true);
  useEffect(() => network.watch(setOnline), [network]);
  return !online;
}
