import { useEffect } from 'react';
import { useClientState } from '../hooks/services';
import { forgetOpenedTopic, useOpenedTopic } from '../store/opened-topic';
import { closePrompt } from '../store/prompt';
import type { useLinkNavigation } from './use-link-navigation';

/** Shows what a tapped notification was about. */
export function useTopicNavigation(navigation: ReturnType<typeof useLinkNavigation>) {
  const { topic } = useOpenedTopic();
  const isSignedIn = useClientState(({ status }) => status === 'signedIn');
  useEffect(() => {
    if (!topic || !isSignedIn) return;
    const { kind, id } = topic;
    forgetOpenedTopic();
    closePrompt();
    if (kind === 'request') navigation.navigate('Contact', { userId: id });
    else navigation.navigate('Conversation', { kind, id }, { pop: true });
  }, [navigation, topic, isSignedIn]);
}
