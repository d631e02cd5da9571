"""Settings for run_memory_server."""

from devserver.settings import *  # noqa: F403

# Unlike mode=memory&cache=shared, the memdb VFS honours the busy timeout, so concurrent requests wait for the lock.
DATABASES["default"]["NAME"] = "file:/taanka?vfs=memdb"  # noqa: F405
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
ROOT_URLCONF = "devserver.memory_urls"
