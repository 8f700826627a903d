import type { ReactNode } from 'react';
import { create } from 'zustand';
import type { IconName } from '../components/icon-paths';

export interface MenuChoice {
  label: string;
  icon?: IconName;
  destructive?: boolean;
  /** Set on every choice of a menu that picks one value out of several. */
  selected?: boolean;
  onPress: () => void;
}

export interface Menu {
  title: string;
  /** Drawn above the choices, and only while someone is signed in. */
  content?: ReactNode;
  choices?: MenuChoice[];
  /** The id of a message that it shows, and must not outlast. */
  about?: string;
}

export interface Confirmation {
  title: string;
  message: string;
  /** The button's label: a verb that says what will happen. */
  action: string;
  destructive?: boolean;
  onConfirm: () => void;
}

type Prompt = ({ kind: 'menu' } & Menu) | ({ kind: 'confirmation' } & Confirmation);

type PromptState =
  | { phase: 'closed' }
  | { phase: 'open'; prompt: Prompt }
  | { phase: 'closing'; prompt: Prompt; answer?: () => void };

export const usePromptStore = create<PromptState>(() => ({ phase: 'closed' }));

const enter = (state: PromptState) => usePromptStore.setState(state, true);

export const showMenu = (menu: Menu) => enter({ phase: 'open', prompt: { kind: 'menu', ...menu } });

export const askToConfirm = (confirmation: Confirmation) =>
  enter({ phase: 'open', prompt: { kind: 'confirmation', ...confirmation } });

/** The answer waits until the sheet is gone: iOS presents nothing over a modal that is leaving. */
export function closePrompt(answer?: () => void) {
  const state = usePromptStore.getState();
  if (state.phase === 'open') enter({ phase: 'closing', prompt: state.prompt, answer });
}

export function closeMenuAbout(id: string) {
  const state = usePromptStore.getState();
  if (state.phase === 'open' && state.prompt.kind === 'menu' && state.prompt.about === id)
    closePrompt();
}

export function finishPrompt() {
  const state = usePromptStore.getState();
  if (state.phase !== 'closing') return;
  enter({ phase: 'closed' });
  state.answer?.();
}
