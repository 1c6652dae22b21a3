"""Runs the API and a scoring worker with the development settings, on their own database."""

import json
import os
import subprocess
import tempfile
import time
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import requests

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
PYTHON = SERVER_DIRECTORY / ".venv/bin/python"
PORT = 8765
BASE_URL = f"http://127.0.0.1:{PORT}"
PROCESS_COUNT = 2
START_TIMEOUT_SECONDS = 120
DEFAULT_SERVICES = {
    "BENCHMARK_DATABASE_URL": "postgres://postgres:postgres@localhost:5432/deskspeak_speech",
    "BENCHMARK_REDIS_URL": "redis://localhost:6379/11",
}
SEED_SCRIPT = """
import json, sys
from accounts.tests.factories import create_token, create_user
from content.tests.factories import create_speech_target

texts, user_count = json.load(sys.stdin)
for index, text in enumerate(texts):
    create_speech_target(str(index), answers=[text])
print(json.dumps([create_token(create_user()) for _ in range(user_count)]))
"""


@dataclass(frozen=True)
class LocalServer:
    tokens: list[str]
    worker_pid: int


@contextmanager
def run_server(texts: list[str], user_count: int) -> Iterator[LocalServer]:
    """Recreate the benchmark database, with `texts[i]` as the step whose id is i."""
    with ExitStack() as stack:
        environment = {
            **os.environ,
            **{
                name.removeprefix("BENCHMARK_"): os.environ.get(name, default)
                for name, default in DEFAULT_SERVICES.items()
            },
            "DATA_DIRECTORY": stack.enter_context(tempfile.TemporaryDirectory()),
            "DJANGO_SETTINGS_MODULE": "devserver.settings",
            "PYTHONPATH": f"{SERVER_DIRECTORY}{os.pathsep}{SERVER_DIRECTORY.parent / 'dev/server'}",
            "OPENBLAS_NUM_THREADS": "1",
            "LOG_LEVEL": "WARNING",
        }

        def run_command(*arguments: str, stdin: str = "") -> str:
            command = [str(PYTHON), "-m", "django", *arguments, "--verbosity=0"]
            return subprocess.check_output(command, env=environment, input=stdin, text=True)

        def start_module(arguments: str) -> int:
            command = [str(PYTHON), "-m", *arguments.split()]
            process = stack.enter_context(subprocess.Popen(command, env=environment))
            stack.callback(process.terminate)
            return process.pid

        run_command("create_database", "--recreate")
        run_command("migrate")
        tokens = run_command("shell", "-c", SEED_SCRIPT, stdin=json.dumps([texts, user_count]))
        start_module(
            f"uvicorn config.asgi:application --port {PORT} --lifespan off --log-level warning"
        )
        worker_pid = start_module(
            f"celery --quiet --app config worker --queues scoring --concurrency {PROCESS_COUNT}"
            " --without-mingle --without-gossip"
        )
        _wait_until_healthy()
        yield LocalServer(json.loads(tokens), worker_pid)


def _wait_until_healthy() -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with suppress(requests.ConnectionError):
            if requests.get(f"{BASE_URL}/health", timeout=START_TIMEOUT_SECONDS).ok:
                return
        time.sleep(0.2)
    raise TimeoutError(f"The API did not start on port {PORT}.")
