import pytest
import yaml
from django.core.management import CommandError, call_command
from PIL import Image

from media.errors import RenderError
from media.layers import list_backdrops
from media.services import describe_audio, register_media


def list_image_formats(directory):
    formats = {}
    for path in directory.rglob("*.*"):
        with Image.open(path) as image:
            formats[path.relative_to(directory)] = (image.size, image.mode)
    return formats


def test_render_media_renders_only_missing_files(registered_audio, capsys):
    call_command("render_media")
    register_media([describe_audio("Goodbye.", "daniel", "slow")])

    call_command("render_media")

    assert capsys.readouterr().out.splitlines()[-1] == "Rendered: 1. Already stored: 1."


def test_render_media_skips_paragraphs(db, fake_renderer):
    register_media([describe_audio("The team met on Monday. " * 10, "maya", "normal")])

    call_command("render_media")

    fake_renderer.assert_not_called()


def test_render_media_fails_if_a_file_fails(registered_audio, fake_renderer):
    fake_renderer.side_effect = RenderError("flite exited with status 1")

    with pytest.raises(CommandError, match="failed for 1 of 1 files"):
        call_command("render_media")


def test_render_media_rejects_zero_jobs():
    with pytest.raises(CommandError, match="--jobs must be at least 1"):
        call_command("render_media", jobs=0)


def test_app_bundles_every_exported_image(tmp_path, settings):
    call_command("export_app_images", output_directory=tmp_path)

    exported = list_image_formats(tmp_path)
    bundled = list_image_formats(settings.REPOSITORY_DIR / "assets" / "images")
    assert len(exported) == 19
    assert exported.items() <= bundled.items()


def test_every_unit_has_a_backdrop(settings):
    courses = yaml.safe_load((settings.CONTENT_DIR / "courses.yaml").read_text(encoding="utf-8"))

    unit_ids = {unit["id"] for course in courses for unit in course["units"]}

    assert unit_ids == set(list_backdrops())
