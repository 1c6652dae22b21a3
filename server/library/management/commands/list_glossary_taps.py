import random
from collections import Counter, defaultdict
from typing import Any

from django.core.management.base import CommandParser

from config.languages import EXPLANATION_LANGUAGES
from content.management.base import ContentCommand
from library.glossary.concordance import Concordance, Tap


class Command(ContentCommand):
    help = "Print words of the reads in context, each with the entry that a tap on it shows."

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument("words", nargs="*", help="Only these forms, lemmas or entry ids.")
        parser.add_argument("--read", action="append", default=[], help="Only this read.")
        parser.add_argument("--sample", type=int, help="Print this many random taps.")
        parser.add_argument("--seed", type=int, default=1, help="The seed of --sample.")
        parser.add_argument("--width", type=int, default=6, help="Context words on each side.")
        parser.add_argument("--lang", choices=EXPLANATION_LANGUAGES, help="Print this meaning.")
        parser.add_argument(
            "--summary", action="store_true", help="Count the entries of each ambiguous form."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        concordance = Concordance(options["content_directory"])
        words = set(options["words"])
        taps = [
            tap
            for tap in concordance.iterate_taps(options["read"])
            if not words or words & {tap.text.lower(), tap.token.entry.lemma, tap.token.entry.id}
        ]
        if options["sample"]:
            taps = random.Random(options["seed"]).sample(taps, min(options["sample"], len(taps)))
        if words:
            taps.sort(key=lambda tap: tap.token.entry.id)
        if options["summary"]:
            self.write_summary(taps)
        else:
            for tap in taps:
                entry = tap.token.entry
                meaning = entry.meanings.get(options["lang"], "")
                label = f"{entry.id} {meaning}".strip() if entry.meanings else f"{entry.id} MISSING"
                context = tap.format_context(options["width"])
                self.stdout.write(f"{label}\t{context}\t{tap.read_id} {tap.level}")
        for error in concordance.errors:
            self.stderr.write(str(error))

    def write_summary(self, taps: list[Tap]) -> None:
        counts_by_form: dict[str, Counter[str]] = defaultdict(Counter)
        for tap in taps:
            counts_by_form[tap.text.lower()][tap.token.entry.id] += 1
        for form, counts in sorted(counts_by_form.items(), key=lambda item: -item[1].total()):
            if len(counts) > 1:
                parts = (f"{entry_id} {count}" for entry_id, count in counts.most_common())
                self.stdout.write(f"{form}: {', '.join(parts)}")
