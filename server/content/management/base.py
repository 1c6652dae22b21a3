import gc
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandParser


class ContentCommand(BaseCommand):
    """A command that reads the content source files."""

    # The system checks import every view, and with them the speech and media libraries.
    requires_system_checks: list[str] = []

    def execute(self, *args: Any, **options: Any) -> str | None:
        # The commands build millions of acyclic objects, which the collector would keep rescanning.
        gc.disable()
        try:
            return super().execute(*args, **options)
        finally:
            gc.enable()

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--content-directory",
            type=Path,
            default=settings.CONTENT_DIR,
            help="The source directory (default: %(default)s).",
        )
