import type { Rectangle } from '../text/tiles';

const MAX_WIDTH = 320;
const SIDE_MARGIN = 16;
/** The distance between the word and the popover, which the arrow spans. */
const WORD_GAP = 10;
/** Keeps the arrow off the rounded corners. */
const ARROW_MARGIN = 28;

export interface PopoverPosition {
  /** Relative to the container. */
  frame: { left: number; width: number; top?: number; bottom?: number };
  /** The arrow's center, relative to the popover's left edge. */
  arrowX: number;
  isAboveWord: boolean;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Puts the popover on the side of `word` that has more room. Both rectangles are in window coordinates. */
export function getPopoverPosition(
  word: Rectangle,
  container: Rectangle,
  windowHeight: number,
): PopoverPosition {
  const width = Math.min(MAX_WIDTH, container.width - 2 * SIDE_MARGIN);
  const wordCenter = word.x - container.x + word.width / 2;
  const wordTop = word.y - container.y;
  const left = clampValue(wordCenter - width / 2, SIDE_MARGIN, container.width - SIDE_MARGIN - width);
  const isAboveWord = word.y > windowHeight / 2;
  const offset = isAboveWord
    ? { bottom: container.height - wordTop + WORD_GAP }
    : { top: wordTop + word.height + WORD_GAP };
  return {
    frame: { left, width, ...offset },
    arrowX: clampValue(wordCenter - left, ARROW_MARGIN, width - ARROW_MARGIN),
    isAboveWord,
  };
}
