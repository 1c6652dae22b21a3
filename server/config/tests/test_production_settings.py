import json
import subprocess
import sys

import pytest

from config.tests.environment import SERVER_DIRECTORY, build_production_environment

IMPORT_SETTINGS = ("-c", "import config.settings.production")


@pytest.fixture
def environment(tmp_path):
    return build_production_environment(tmp_path)


def run_python(arguments, environment):
    command = [sys.executable, *arguments]
    return subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True
    )


def test_deployment_check_is_clean(environment):
    result = run_python(["manage.py", "check", "--deploy", "--fail-level", "WARNING"], environment)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "S3_SECRET_ACCESS_KEY"])
def test_start_is_refused_without_a_secret(environment, name):
    result = run_python(IMPORT_SETTINGS, environment | {name: ""})

    assert f"Set the {name} environment variable" in result.stderr


def test_console_email_is_refused(environment):
    result = run_python(IMPORT_SETTINGS, environment | {"EMAIL_URL": "consolemail://"})

    assert "EMAIL_URL must use the smtp" in result.stderr


def test_logs_are_json_lines(environment):
    script = (
        "import logging.config; from config.settings.production import LOGGING;"
        "logging.config.dictConfig(LOGGING); logging.info('Done', extra={'status': 200})"
    )

    record = json.loads(run_python(["-c", script], environment).stderr)

    assert (record["levelname"], record["message"], record["status"]) == ("INFO", "Done", 200)
