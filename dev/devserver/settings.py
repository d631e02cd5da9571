"""Development settings. They accept any host and origin, so they are unsafe outside a trusted network."""

import os
from pathlib import Path

from corsheaders.defaults import default_headers

DATA_DIRECTORY = Path(__file__).resolve().parent.parent / "data"

os.environ.update(
    SECRET_KEY="development-only",
    ALLOWED_HOSTS="*",
    DATABASE_URL=f"sqlite:///{DATA_DIRECTORY / 'db.sqlite3'}",
    MEDIA_ROOT=str(DATA_DIRECTORY / "media"),
    EMAIL_URL="smtp://127.0.0.1:1025",
)

from config import settings as production_settings  # noqa: E402
from config.settings import *  # noqa: E402, F403

INSTALLED_APPS = [*production_settings.INSTALLED_APPS, "corsheaders", "devserver"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production_settings.MIDDLEWARE]

# The browser preview is served from another port than the API.
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = [*default_headers, "idempotency-key", "member-id"]
CORS_EXPOSE_HEADERS = ["content-disposition", "date", "retry-after"]

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # The app polls every 3 s, so an access log would scroll the QR code and the mail out of view.
    "loggers": {"django.request": {"level": "ERROR"}, "django.server": {"level": "ERROR"}},
}
