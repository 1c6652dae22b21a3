from pathlib import Path
from typing import Any

from django.core.management.base import CommandError, CommandParser

from content.management.base import ContentCommand
from content.pipeline.loading import load_reads
from content.source.files import SourceReader
from library.constants import READ_LEVELS
from library.reads.vocabulary import load_word_levels, measure_vocabulary


class Command(ContentCommand):
    help = "Report the share of reads whose vocabulary fits their level in the CEFR-J Wordlist."

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument("word_list", type=Path, help="The CEFR-J vocabulary profile, as CSV.")
        parser.add_argument("read_ids", nargs="*", help="Check only these reads.")

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            word_levels = load_word_levels(options["word_list"])
        except (OSError, ValueError) as error:
            raise CommandError(f"Cannot read {options['word_list']}: {error}") from error
        reader = SourceReader(options["content_directory"])
        reads = load_reads(reader)
        for source_error in reader.errors:
            self.stderr.write(str(source_error))
        read_ids = options["read_ids"] or list(reads)
        if unknown_ids := [read_id for read_id in read_ids if read_id not in reads]:
            raise CommandError(f"No valid read has the ids {unknown_ids}.")
        if not read_ids:
            raise CommandError(f"{reader.directory} has no valid read.")

        pass_counts = dict.fromkeys(READ_LEVELS, 0)
        for read_id in read_ids:
            for level, paragraphs in reads[read_id].levels.items():
                result = measure_vocabulary(
                    paragraphs,
                    level=level,
                    business_words=reads[read_id].business_words,
                    word_levels=word_levels,
                )
                pass_counts[level] += result.passes
                if not result.passes:
                    words = " ".join(sorted(result.words_above_level))
                    self.stdout.write(f"{read_id} {level} {result.share_at_level:.1%}: {words}")
        for level, pass_count in pass_counts.items():
            share = pass_count / len(read_ids)
            self.stdout.write(f"{level}: {pass_count} of {len(read_ids)} reads pass ({share:.1%})")
