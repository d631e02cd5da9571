import signal
from contextlib import suppress
from textwrap import indent

from django.conf import settings
from django.core.management import BaseCommand

from devserver.smtp_sink import Mail, start_smtp_sink


class Command(BaseCommand):
    help = "Print the mail that the development server sends."

    def handle(self, **options: object) -> None:
        start_smtp_sink(settings.EMAIL_PORT, self.print_mail)
        with suppress(KeyboardInterrupt):
            signal.pause()

    def print_mail(self, mail: Mail) -> None:
        self.stdout.write(f"\nMail to {', '.join(mail.to)}: {mail.subject}\n{indent(mail.body, '    ')}")
