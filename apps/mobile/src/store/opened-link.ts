import { create } from 'zustand';

/** An invite link that was opened and not yet shown, since it may have to wait for a sign-in. */
export const useOpenedLink = create<{ link?: string }>(() => ({}));

/** Says whether the link is one that the app itself shows. */
export function openInApp(link: string): boolean {
  const isInvite = /^waxwing:\/\/join\//i.test(link);
  if (isInvite) useOpenedLink.setState({ link });
  return isInvite;
}

export const forgetOpenedLink = () => useOpenedLink.setState({ link: undefined });
