from typing import Any

from django.core.management.base import CommandError, CommandParser

from content.management.base import ContentCommand
from content.models import Lesson, Mission, Publication
from content.pipeline.fingerprint import compute_fingerprint
from library.models import Read, Template


class Command(ContentCommand):
    help = "Validate the content source files and publish them in one transaction."

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument("--force", action="store_true", help="Publish unchanged content too.")

    def handle(self, *args: Any, **options: Any) -> None:
        directory = options["content_directory"]
        fingerprint = compute_fingerprint(directory)
        publication = Publication.objects.last()
        if publication and publication.fingerprint == fingerprint and not options["force"]:
            self.stdout.write("The content is unchanged.")
            return

        # Deferred, because these imports take longer than the whole unchanged case.
        from content.pipeline.compilation import InvalidContentError, compile_content
        from content.pipeline.loading import load_content
        from content.pipeline.publishing import save_content

        source = load_content(directory)
        try:
            content = compile_content(source)
        except InvalidContentError as error:
            raise CommandError(f"Nothing was published. {error}") from error
        save_content(content, fingerprint)

        counts = [
            f"{len(content.list_rows(model))} {model._meta.verbose_name_plural}"
            for model in (Mission, Lesson, Read, Template)
        ]
        self.stdout.write(f"Published {', '.join(counts)}.")
        if skipped_count := len(source.levels_by_mission) - len(source.missions):
            self.stdout.write(f"Skipped {skipped_count} listed missions that have no file.")
        if skipped_count := len(source.reads) - len(content.list_rows(Read)):
            self.stdout.write(f"Skipped {skipped_count} reads that the glossary does not cover.")
