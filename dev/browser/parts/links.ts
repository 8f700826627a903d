import type { Links } from '@waxwing/mobile/platform';

/** A page cannot own the app's scheme, so a link opens as `/phone#waxwing://join/…`. */
export const links: Links = {
  onOpen(listener) {
    function takeLink() {
      const link = location.hash.slice(1);
      if (!link) return;
      history.replaceState(null, '', location.pathname + location.search);
      listener(link);
    }
    addEventListener('hashchange', takeLink);
    takeLink();
  },
  share(message) {
    prompt('A phone would open its share sheet with this:', message);
    return Promise.resolve();
  },
};
