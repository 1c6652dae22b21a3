"""Formats tiles so that neither capitals nor punctuation reveal their position."""

import re
from collections import Counter
from collections.abc import Iterable

from content.source.text import ABBREVIATION, split_sentences

WORD = re.compile(r"[^\W\d]+")
# A capital after one of these starts a quotation or a clause, and does not mark a name.
CAPITALIZING_PUNCTUATION = re.compile(r'["“:]')


class TileFormatter:
    """Learns from `texts` which words keep their capital in the middle of a sentence."""

    def __init__(self, texts: Iterable[str]) -> None:
        self.word_counts: Counter[str] = Counter()
        for text in texts:
            for sentence in split_sentences(text):
                for clause in CAPITALIZING_PUNCTUATION.split(sentence):
                    self.word_counts.update(WORD.findall(clause)[1:])

    def is_proper_noun(self, word: str) -> bool:
        has_inner_capital = word[1:] != word[1:].lower()
        is_usually_capitalized = self.word_counts[word] > self.word_counts[word.lower()]
        return word == "I" or has_inner_capital or is_usually_capitalized

    def format_tiles(self, tiles: Iterable[str]) -> list[str]:
        """Format the tiles of one text, given in the right order."""
        formatted_tiles = []
        starts_sentence = True
        for tile in tiles:
            text = strip_punctuation(tile)
            formatted_tiles.append(self.remove_capital(text) if starts_sentence else text)
            starts_sentence = tile.endswith((".", "!", "?", ":")) and text != tile
        return [tile for tile in formatted_tiles if tile]

    def format_distractors(self, distractors: Iterable[str]) -> list[str]:
        return [self.remove_capital(strip_punctuation(text)) for text in distractors]

    def remove_capital(self, tile: str) -> str:
        first_word = WORD.match(tile)
        if first_word is None or self.is_proper_noun(first_word[0]) or ABBREVIATION.match(tile):
            return tile
        return tile[0].lower() + tile[1:]


def strip_punctuation(tile: str) -> str:
    text = tile.strip('"()').rstrip(",!?;:").strip("-\u2013\u2014 ")
    is_abbreviation = ABBREVIATION.search(text) and not re.search(r"\b[A-Z]\.$", text)
    return text if is_abbreviation else text.rstrip('.")')
