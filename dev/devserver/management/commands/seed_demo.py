from django.core.management import BaseCommand

from accounts.models import User
from devserver.demo.logins import ACCOUNTS, PASSWORD
from devserver.demo.seed import seed_demo_boutique
from devserver.demo.team import BOUTIQUE_NAME


class Command(BaseCommand):
    help = "Create the demo boutique if the database has no users, and print the demo logins."

    def handle(self, **options: object) -> None:
        if not User.objects.exists():
            seed_demo_boutique()
        self.stdout.write(f"\nDemo data: {BOUTIQUE_NAME} is fictional. Every login has the password {PASSWORD}")
        for account in ACCOUNTS.values():
            self.stdout.write(f"  {account.email:<24}{account.role:<12}{account.name}")
        self.stdout.write("")
