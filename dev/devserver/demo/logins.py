import json
from dataclasses import dataclass
from pathlib import Path


@dataclass(frozen=True)
class Account:
    name: str
    email: str
    role: str


_LOGINS = json.loads((Path(__file__).parents[2] / "demoLogins.json").read_text())

PASSWORD: str = _LOGINS["password"]
ACCOUNTS = {key: Account(**fields) for key, fields in _LOGINS["accounts"].items()}
