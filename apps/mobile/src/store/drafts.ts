import { create } from 'zustand';

/** What is typed but not sent, by conversation, so that leaving a chat loses nothing. */
export const useDrafts = create<Partial<Record<string, string>>>(() => ({}));

export const readDraft = (conversationId: string) => useDrafts.getState()[conversationId] ?? '';

export const setDraft = (conversationId: string, text: string) =>
  useDrafts.setState({ [conversationId]: text });

export const clearDrafts = () => useDrafts.setState({}, true);
