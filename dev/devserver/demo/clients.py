"""The demo's clients."""

from devserver.demo.context import DemoContext, Record
from devserver.demo.timeline import Scenario

DEVANAGARI_NAME = "सुनीता देशमुख"
LONG_NAME = "Lakshmi Priyadarshini Venkataraghavan Subramaniam"
OUT_OF_STATE_NAME = "Revathi Krishnan"
NAME_WITHOUT_EMAIL = "Leela Gupta"

MALE_NAMES = ("Arjun Malhotra", "Kabir Sethi", "Vikram Jadhav")
FEMALE_NAMES = (
    *("Aditi Menon", "Ananya Rao", "Bhavna Shah", "Divya Reddy", "Ishita Nair", "Kavya Patel", "Nisha Singh"),
    *("Sneha Kulkarni", "Priya Sharma", "Riya Joshi", "Tanvi Gokhale", "Zoya Khan", "Harleen Kaur", "Mitali Bose"),
    *("Neha Agarwal", "Gauri Patil", "Shruti Hegde", "Fatima Merchant", "Anjali Verma", "Deepa Pillai", "Esha Bhatt"),
    *("Jaya Chavan", "Komal Jain", "Madhuri Apte", "Nandini Shetty", "Pallavi More", "Radhika Mehta", "Sana Qureshi"),
    *("Trisha D'Souza", "Uma Ranade", "Vaishali Pawar", "Yamini Das", "Charu Saxena"),
    *(DEVANAGARI_NAME, LONG_NAME, OUT_OF_STATE_NAME, NAME_WITHOUT_EMAIL),
)
CLIENT_NAMES = FEMALE_NAMES + MALE_NAMES

PREFERENCES = (
    "Likes pastels and light embroidery. Pockets in everything.",
    "Prefers boat necks and cotton lining. No zips at the back.",
    "Comfort fit, with an extra inch of margin inside.",
    "Natural fabrics only. Synthetic lining irritates her skin.",
    "Elbow sleeves and side zips. Trials after 5 pm.",
    "",
    "Loves jewel tones and gold zari. Padded blouses.",
)
FIELD_OVERRIDES: dict[str, Record] = {
    "Ananya Rao": {
        "phone": "+919845022314",
        "address": "B-402, Marigold Society, Kalyani Nagar, Pune 411006",
        "notes": "Wedding next month. Her mother approves the designs.",
    },
    DEVANAGARI_NAME: {"email": "sunita@example.com", "preferences": "पैठणी ब्लाउज, कोपरापर्यंत बाही."},
    NAME_WITHOUT_EMAIL: {"email": None},
    OUT_OF_STATE_NAME: {
        "stateCode": "29",
        "gstin": "29AAGCR7316P1ZN",
        "address": "48, 12th Main, Indiranagar, Bengaluru 560038",
        "notes": "Orders for her dance studio. Needs her GSTIN on every invoice.",
    },
    **{name: {"preferences": "Slim fit, mandarin collar, muted colours."} for name in MALE_NAMES},
}
PHONE_PREFIXES = ("98200", "98450", "99300", "90080", "98470", "98250", "97690", "98220")


def create_client(demo: DemoContext, name: str, day_offset: int) -> Scenario:
    yield day_offset
    index = CLIENT_NAMES.index(name)
    body = {
        "name": name,
        "phone": f"+91{PHONE_PREFIXES[index % len(PHONE_PREFIXES)]}{(41127 + index * 7919) % 100_000:05}",
        "email": f"{name.split()[0].lower()}@example.com",
        "preferences": PREFERENCES[index % len(PREFERENCES)],
        **FIELD_OVERRIDES.get(name, {}),
    }
    demo.client_ids[name] = demo.post("frontdesk", "/clients", body)["id"]
