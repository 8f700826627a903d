import { useEffect } from 'react';
import { useClientState } from '../hooks/services';
import { forgetOpenedTopic, useOpenedTopic } from '../store/opened-topic';
import { closePrompt } from '../store/prompt';
import { navigationRef } from './navigation-ref';

/** Shows what a tapped notification was about. */
export function useTopicNavigation() {
  const { topic } = useOpenedTopic();
  const isSignedIn = useClientState(({ status }) => status === 'signedIn');
  useEffect(() => {
    if (!topic || !isSignedIn) return;
    const { kind, id } = topic;
    forgetOpenedTopic();
    closePrompt();
    if (kind === 'request') navigationRef.navigate('Contact', { userId: id });
    else navigationRef.navigate('Conversation', { kind, id }, { pop: true });
  }, [topic, isSignedIn]);
}
