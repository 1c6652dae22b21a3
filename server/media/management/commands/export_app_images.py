from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand

from media.app_images import export_app_images


class Command(BaseCommand):
    help = "Export the app's backdrops, portraits and icons from media/artwork."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument(
            "--output-directory", type=Path, default=settings.REPOSITORY_DIR / "assets" / "images"
        )

    def handle(self, *args: Any, output_directory: Path, **options: Any) -> None:
        export_app_images(output_directory)
        self.stdout.write(f"Exported the images to {output_directory}.")
