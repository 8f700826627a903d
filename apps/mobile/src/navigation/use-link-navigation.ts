import { idInLink } from '@waxwing/shared/accounts/id-link';
import { useEffect } from 'react';
import { useClientState } from '../hooks/services';
import { forgetOpenedLink, useOpenedLink } from '../store/opened-link';
import { closePrompt } from '../store/prompt';
import { navigationRef } from './navigation-ref';

/** Shows an opened link as soon as someone is signed in. */
export function useLinkNavigation() {
  const { link } = useOpenedLink();
  const isSignedIn = useClientState(({ status }) => status === 'signedIn');
  useEffect(() => {
    if (!link || !isSignedIn) return;
    forgetOpenedLink();
    closePrompt();
    const publicId = idInLink(link);
    if (publicId) navigationRef.navigate('IdLink', { publicId });
    else navigationRef.navigate('Invitation', { link });
  }, [link, isSignedIn]);
}
