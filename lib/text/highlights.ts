import type { TextRange } from '../api/types';

export interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

/** Splits `text` at the edges of `highlights`, which are in order and do not overlap. */
export function splitHighlights(text: string, highlights: readonly TextRange[]): TextSegment[] {
  const edges = [0, ...highlights.flatMap(({ start, end }) => [start, end])];
  return edges
    .map((start, index) => ({ text: text.slice(start, edges[index + 1]), isHighlighted: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}
