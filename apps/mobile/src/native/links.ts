import { reportFault } from '@waxwing/client/faults';
import { Linking, Share } from 'react-native';
import type { Links } from '../platform';

export const links: Links = {
  onOpen(listener) {
    Linking.addEventListener('url', ({ url }) => listener(url));
    Linking.getInitialURL().then((url) => {
      if (url) listener(url);
    }, reportFault);
  },
  async share(message) {
    await Share.share({ message });
  },
};
