import os
from argparse import ArgumentParser
from concurrent.futures import ThreadPoolExecutor, as_completed
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.db.models import Q
from django.db.models.functions import Length
from tqdm import tqdm

from media.descriptors import MediaRequest
from media.errors import RenderError
from media.models import RegisteredMedia
from media.storage import render_if_missing

# Longer audio is a paragraph of a read. Most paragraphs are never played at a given speed.
MAX_PRERENDERED_TEXT_LENGTH = 140


class Command(BaseCommand):
    help = "Render the published audio and video files that are not stored yet."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument(
            "--jobs",
            type=int,
            default=os.cpu_count() or 1,
            help="Number of files to render at a time (default: the CPU count).",
        )

    def handle(self, *args: Any, jobs: int, **options: Any) -> None:
        if jobs < 1:
            raise CommandError(f"--jobs must be at least 1, not {jobs}.")
        requests = list_prerendered_requests()
        rendered_count = failure_count = 0
        executor = ThreadPoolExecutor(jobs)
        try:
            futures = {executor.submit(render_if_missing, request): request for request in requests}
            # disable=None hides the progress bar when stderr is not a terminal.
            for future in tqdm(
                as_completed(futures), total=len(futures), unit="file", disable=None
            ):
                try:
                    rendered_count += future.result()
                except RenderError as error:
                    failure_count += 1
                    self.stderr.write(f"{futures[future].text!r}: {error}")
        finally:
            executor.shutdown(cancel_futures=True)

        stored_count = len(requests) - rendered_count - failure_count
        self.stdout.write(f"Rendered: {rendered_count}. Already stored: {stored_count}.")
        if failure_count:
            raise CommandError(f"Rendering failed for {failure_count} of {len(requests)} files.")


def list_prerendered_requests() -> list[MediaRequest]:
    rows = RegisteredMedia.objects.alias(text_length=Length("text")).filter(
        Q(text_length__lte=MAX_PRERENDERED_TEXT_LENGTH) | ~Q(backdrop="")
    )
    return [row.build_request() for row in rows]
