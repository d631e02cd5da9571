from textwrap import indent

from django.conf import settings
from django.core.management import BaseCommand, call_command

from devserver.smtp_sink import Mail, start_smtp_sink


class Command(BaseCommand):
    help = "Run an SMTP sink that prints the server's mail, and the reminder job once the sink is listening."

    def handle(self, **options: object) -> None:
        start_smtp_sink(settings.EMAIL_PORT, self.print_mail)
        call_command("send_reminders")

    def print_mail(self, mail: Mail) -> None:
        self.stdout.write(f"\nMail to {', '.join(mail.to)}: {mail.subject}\n{indent(mail.body, '    ')}")
