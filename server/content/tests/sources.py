"""Builds a small content directory that a test can edit."""

import io
import json
import shutil
from contextlib import contextmanager
from pathlib import Path

import yaml
from django.core.management import CommandError, call_command

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
MISSION_PATH = "missions/introducing-yourself.yaml"
READ_PATH = "reads/speak-early-in-a-meeting.yaml"
TEMPLATE_PATH = "templates/sick-day-follow-up.yaml"
MEANINGS = "nghĩa | 意味 | significado | sentido | ความหมาย | arti"


class ContentDirectory:
    def __init__(self, path):
        self.path = path
        shutil.copytree(FIXTURE_DIRECTORY, path)

    def write(self, relative_path, text):
        path = self.path / relative_path
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(text.encode())

    def read(self, relative_path):
        return (self.path / relative_path).read_text(encoding="utf-8")

    @contextmanager
    def edit(self, relative_path):
        # The JSON round trip copies YAML aliases, so that an edit changes only one field.
        data = json.loads(json.dumps(yaml.load(self.read(relative_path), yaml.CBaseLoader)))
        yield data
        self.write(relative_path, yaml.dump(data, Dumper=yaml.CSafeDumper, sort_keys=False))

    @contextmanager
    def edit_concept(self, index=0):
        with self.edit(MISSION_PATH) as mission:
            yield mission["lessons"][0]["concepts"][index]

    def run_command(self, name, *args):
        stdout = io.StringIO()
        call_command(name, *args, content_directory=self.path, stdout=stdout, stderr=io.StringIO())
        return stdout.getvalue()

    def publish(self):
        return self.run_command("publish_content")

    def list_errors(self, *args):
        stderr = io.StringIO()
        try:
            call_command(
                "validate_content",
                *args,
                content_directory=self.path,
                stdout=io.StringIO(),
                stderr=stderr,
            )
        except CommandError:
            return stderr.getvalue().splitlines()
        return []

    def export(self, language="vi"):
        output_path = self.path.parent / "export.json"
        self.run_command("export_content", "--lang", language, "--output", str(output_path))
        return json.loads(output_path.read_text(encoding="utf-8"))

    def cover_reads(self):
        """Add a lexicon entry for each word that has none."""
        gaps = self.run_command("list_glossary_gaps", "--contexts", "0").splitlines()
        entry_ids = {gap.split()[0].replace(".?", ".noun") for gap in gaps}
        lines = [f"{entry_id}: {MEANINGS}\n" for entry_id in sorted(entry_ids)]
        self.write("glossary/lexicon/generated.yaml", "".join(lines))
