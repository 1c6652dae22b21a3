import re
from collections import Counter, defaultdict
from typing import Any

from django.core.management.base import CommandParser

from content.management.base import ContentCommand
from library.glossary.concordance import Concordance, Tap
from library.glossary.entries import Entry

CONTEXT_WORD_COUNT = 3


class Command(ContentCommand):
    help = "List the entries that the glossary lacks, most frequent lemma first, with contexts."

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument(
            "--match", type=re.compile, default="", help="A regular expression, such as '[a-f]'."
        )
        parser.add_argument("--contexts", type=int, default=2, help="Contexts for each entry.")
        parser.add_argument("--limit", type=int, help="The maximum number of lines.")
        parser.add_argument(
            "--suggest",
            action="store_true",
            help="Also list covered words whose context implies a part of speech without an entry.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        concordance = Concordance(options["content_directory"], suggests_entries=options["suggest"])
        taps_by_entry: dict[Entry, list[Tap]] = defaultdict(list)
        lemma_counts: Counter[str] = Counter()
        for tap in concordance.iterate_taps():
            entry = tap.token.entry
            if not entry.meanings and options["match"].match(entry.lemma.lower()):
                taps_by_entry[entry].append(tap)
                lemma_counts[entry.lemma] += 1
        entries = sorted(taps_by_entry, key=lambda entry: (-lemma_counts[entry.lemma], entry.id))
        for entry in entries[: options["limit"]]:
            taps = taps_by_entry[entry]
            # Neighboring taps come from one read, and usually share a sense.
            spread_taps = taps[:: max(1, len(taps) // max(1, options["contexts"]))]
            contexts = dict.fromkeys(tap.format_context(CONTEXT_WORD_COUNT) for tap in spread_taps)
            shown_contexts = " | ".join(list(contexts)[: options["contexts"]])
            self.stdout.write(f"{entry.id} {len(taps)}  {shown_contexts}")
        for error in concordance.errors:
            self.stderr.write(str(error))
        self.stderr.write(f"{len(entries)} entries are missing, for {lemma_counts.total()} words.")
