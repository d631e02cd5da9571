"""Settings for the test suite and for commands that only inspect the code, such as generateschema."""

import os

os.environ.update(SECRET_KEY="test-only", DATABASE_URL="sqlite://:memory:", PUBLIC_URL="http://testserver")

from config.settings import *  # noqa: F403

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
