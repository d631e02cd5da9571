from django.contrib.auth.hashers import Argon2PasswordHasher


class LowMemoryArgon2PasswordHasher(Argon2PasswordHasher):
    """Argon2id with OWASP's recommended 19 MiB, and twice its recommended iteration count.

    Django's default takes 100 MiB per hash, which concurrent sign-ins multiply by the number of server workers.
    """

    memory_cost = 19 * 1024
    time_cost = 4
    parallelism = 1
