import { create } from 'zustand';

/** A link that was opened and not yet shown, since it may have to wait for a sign-in. */
export const useOpenedLink = create<{ link?: string }>(() => ({}));

/** Says whether the link is one that the app itself shows. */
export function openInApp(link: string): boolean {
  const isOurs = /^waxwing:\/\/(join|id)\//i.test(link);
  if (isOurs) useOpenedLink.setState({ link });
  return isOurs;
}

export const forgetOpenedLink = () => useOpenedLink.setState({ link: undefined });
