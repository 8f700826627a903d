import { topicOf, type Topic } from '@waxwing/client/notifications/topic';
import { create } from 'zustand';

/** What a tapped notification was about, until the app has started and can show it. */
export const useOpenedTopic = create<{ topic?: Topic }>(() => ({}));

export const openNotification = (id: string) => useOpenedTopic.setState({ topic: topicOf(id) });

export const forgetOpenedTopic = () => useOpenedTopic.setState({ topic: undefined });
