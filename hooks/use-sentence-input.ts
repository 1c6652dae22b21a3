import { useState } from 'react';

import type { TemplateSentence } from '@/lib/api/types';
import { checkSentence, MAX_SENTENCE_LENGTH, splitTypedWords } from '@/lib/library/template-draft';
import { countCharacters, type FieldValues, fillFields } from '@/lib/library/template-fields';
import { playHaptic } from '@/services/haptics';

interface InputState {
  /** The sentence that the rest of the state belongs to. */
  sentenceIndex: number;
  /** Indexes into the sentence's tiles. */
  selection: number[];
  text: string;
  /** The index into `parts` that the last check refused, until the next edit. */
  wrongIndex: number | null;
  missCount: number;
}

export interface SentenceInput extends InputState {
  isTyping: boolean;
  tileLabels: string[];
  /** The selected tiles' labels, or the typed words. */
  parts: string[];
  isTooLong: boolean;
  setSelection(selection: number[]): void;
  setText(text: string): void;
  toggleTyping(): void;
  checkInput(): void;
}

interface SentenceInputOptions {
  sentence: TemplateSentence;
  sentenceIndex: number;
  values: FieldValues;
  onAccept: (wording: string) => void;
}

function createEmptyState(sentenceIndex: number): InputState {
  return { sentenceIndex, selection: [], text: '', wrongIndex: null, missCount: 0 };
}

/** The learner's attempt at one sentence. Only the input mode carries over to the next sentence. */
export function useSentenceInput({
  sentence,
  sentenceIndex,
  values,
  onAccept,
}: SentenceInputOptions): SentenceInput {
  const [isTyping, setIsTyping] = useState(false);
  const [storedState, setState] = useState(() => createEmptyState(sentenceIndex));
  const state = storedState.sentenceIndex === sentenceIndex ? storedState : createEmptyState(sentenceIndex);
  const tileLabels = sentence.tiles.map((tile) => fillFields(tile, values));
  const parts = isTyping
    ? splitTypedWords(state.text)
    : state.selection.map((index) => tileLabels[index] ?? '');
  const isTooLong = isTyping && countCharacters(state.text) > MAX_SENTENCE_LENGTH;

  return {
    ...state,
    isTyping,
    tileLabels,
    parts,
    isTooLong,
    setSelection: (selection) => setState({ ...state, selection, wrongIndex: null }),
    setText: (text) => setState({ ...state, text, wrongIndex: null }),
    toggleTyping() {
      setIsTyping(!isTyping);
      setState({ ...state, wrongIndex: null });
    },
    checkInput() {
      if (isTooLong || parts.length === 0) return;
      const check = checkSentence(parts, sentence, values);
      playHaptic(check.isCorrect ? 'success' : 'warning');
      if (check.isCorrect) onAccept(check.wording);
      else setState({ ...state, wrongIndex: check.wrongIndex, missCount: state.missCount + 1 });
    },
  };
}
