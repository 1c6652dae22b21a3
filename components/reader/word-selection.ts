import type { Text } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import type { Token } from '@/lib/api/types';

export interface SelectedWord {
  token: Token;
  sentence: readonly Token[];
  /** The view that the popover points at. */
  view: Text | null;
}

/** Each word subscribes by itself, so a tap renders only the popover and the words whose highlight changes. */
export type WordSelection = StoreApi<{ word: SelectedWord | null }>;

export function createWordSelection(): WordSelection {
  return createStore(() => ({ word: null as SelectedWord | null }));
}
