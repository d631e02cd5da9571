import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("clients", "0001_initial"),
        ("orders", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Appointment",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "type",
                    models.CharField(
                        choices=[("fitting", "Fitting"), ("trial", "Trial"), ("delivery", "Delivery")], max_length=8
                    ),
                ),
                ("start", models.DateTimeField()),
                ("duration_min", models.PositiveSmallIntegerField()),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("scheduled", "Scheduled"),
                            ("completed", "Completed"),
                            ("cancelled", "Cancelled"),
                            ("no_show", "No Show"),
                        ],
                        default="scheduled",
                        max_length=9,
                    ),
                ),
                ("notes", models.TextField(default="")),
                ("reminder_sent_at", models.DateTimeField(null=True)),
                ("reminder_claimed_until", models.DateTimeField(null=True)),
                ("is_reminder_rejected", models.BooleanField(default=False)),
                (
                    "boutique",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.boutique"
                    ),
                ),
                (
                    "client",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="appointments", to="clients.client"
                    ),
                ),
                (
                    "order",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="appointments",
                        to="orders.order",
                    ),
                ),
                (
                    "staff",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="accounts.member",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["boutique", "start"], name="appointment_boutiqu_0d3735_idx"),
                    models.Index(fields=["boutique", "client", "start"], name="appointment_boutiqu_928d85_idx"),
                    models.Index(fields=["staff", "start"], name="appointment_staff_i_cad894_idx"),
                    models.Index(fields=["start"], name="appointment_start_3ae143_idx"),
                ],
            },
        ),
    ]
