"""Runs the server's commands as processes with production settings, on the test database and MEDIA_ROOT."""

import json
import os
import re
import signal
import subprocess
import sys
import time
from contextlib import closing, contextmanager
from dataclasses import dataclass
from http.client import HTTPConnection
from pathlib import Path
from tempfile import NamedTemporaryFile

from django.conf import settings
from django.db import connection

TIMEOUT_SECONDS = 60


def wait_until(condition):
    """Return the first truthy result of condition."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        assert time.monotonic() < deadline, f"the condition was not met within {TIMEOUT_SECONDS} s"
        time.sleep(0.02)
    return result


@dataclass
class ServerProcess:
    popen: subprocess.Popen
    output_path: Path

    def read_output(self):
        return self.output_path.read_text()

    def wait_for_output(self, pattern):
        return wait_until(lambda: re.search(pattern, self.read_output()))

    def kill_group(self):
        """Send SIGKILL to the process and its workers."""
        os.killpg(self.popen.pid, signal.SIGKILL)
        self.wait_for_exit()

    def wait_for_exit(self):
        return self.popen.wait(TIMEOUT_SECONDS)


def _build_environment(overrides):
    return {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "DATABASE_URL": f"sqlite:///{connection.settings_dict['NAME']}",
        "MEDIA_ROOT": str(settings.MEDIA_ROOT),
        "EMAIL_URL": "dummymail://",
        **overrides,
    }


@contextmanager
def start_process(*arguments, **environment):
    """Start `python *arguments`. To share records with it, a test needs pytest.mark.django_db(transaction=True)."""
    with (
        NamedTemporaryFile() as output_file,
        subprocess.Popen(
            [sys.executable, *arguments],
            cwd=settings.BASE_DIR,
            env=_build_environment(environment),
            stdout=output_file,
            stderr=output_file,
            process_group=0,
        ) as popen,
    ):
        try:
            yield ServerProcess(popen, Path(output_file.name))
        finally:
            popen.terminate()


def run_process(*arguments, **environment):
    """Run `python *arguments` to completion, and return its exit status and output."""
    with start_process(*arguments, **environment) as process:
        return process.wait_for_exit(), process.read_output()


@contextmanager
def start_gunicorn(worker_count=1, **environment):
    """Yield the process and its port, once it answers requests."""
    arguments = ("-m", "gunicorn", "config.wsgi", "--bind=127.0.0.1:0", f"--workers={worker_count}")
    with start_process(*arguments, **environment) as process:
        port = int(process.wait_for_output(r"Listening at: http://127\.0\.0\.1:(\d+)")[1])
        assert request_status(port, "/health") == 200
        yield process, port


def request_status(port, path, headers=None):
    with closing(HTTPConnection("127.0.0.1", port, timeout=TIMEOUT_SECONDS)) as http_connection:
        http_connection.request("GET", path, headers=headers or {})
        return http_connection.getresponse().status


def post_json(port, path, body, headers):
    """Return the response's status and JSON."""
    with closing(HTTPConnection("127.0.0.1", port, timeout=TIMEOUT_SECONDS)) as http_connection:
        http_connection.request("POST", path, json.dumps(body), {**headers, "Content-Type": "application/json"})
        response = http_connection.getresponse()
        return response.status, json.load(response)
