import secrets

import pytest

from tests.processes import run_process


def run_deploy_check(public_url):
    arguments = ("manage.py", "check", "--deploy", "--fail-level=WARNING")
    return run_process(*arguments, PUBLIC_URL=public_url, SECRET_KEY=secrets.token_urlsafe(50))


def test_deploy_check_passes_with_an_https_public_url():
    assert run_deploy_check("https://taanka.example.com") == (0, "System check identified no issues (0 silenced).\n")


def test_deploy_check_warns_about_an_http_public_url():
    exit_status, output = run_deploy_check("http://taanka.example.com")

    assert exit_status == 1
    assert "SECURE_SSL_REDIRECT" in output


@pytest.mark.parametrize("arguments", [("manage.py", "migrate"), ("-m", "gunicorn", "--check-config", "config.wsgi")])
def test_database_other_than_sqlite_is_refused_at_start(arguments):
    exit_status, output = run_process(*arguments, DATABASE_URL="postgres://taanka:hidden-password@127.0.0.1/taanka")

    assert exit_status == 1
    assert "DATABASE_URL must be a SQLite URL" in output
    assert "hidden-password" not in output
