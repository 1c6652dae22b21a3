import type { Challenge } from '@/lib/api/types';
import { splitWords } from '@/lib/text/normalize';

/** The indexes of the tiles that spell `sentence`, or undefined if the tiles cannot. */
export function findTileOrder(tiles: readonly string[], sentence: string): number[] | undefined {
  function search(remainingWords: string[], order: number[]): number[] | undefined {
    if (remainingWords.length === 0) return order;
    for (const [index, words] of tiles.map(splitWords).entries()) {
      if (order.includes(index) || words.some((word, offset) => word !== remainingWords[offset])) continue;
      const result = search(remainingWords.slice(words.length), [...order, index]);
      if (result) return result;
    }
    return undefined;
  }
  return search(splitWords(sentence), []);
}

/** The selection that gives the challenge's first published answer. */
export function solveChallenge({ id, type, options, answers: [answer = ''] }: Challenge): number[] {
  const selection = type === 'order' ? findTileOrder(options, answer) : [options.indexOf(answer)];
  if (!selection || selection.includes(-1))
    throw new Error(`The options of challenge "${id}" cannot give "${answer}".`);
  return selection;
}
