import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Client",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("name", models.CharField(max_length=120)),
                ("phone", models.CharField(max_length=16)),
                ("email", models.EmailField(max_length=254, null=True)),
                ("state_code", models.CharField(max_length=2, null=True)),
                ("address", models.TextField(default="")),
                ("gstin", models.CharField(max_length=15, null=True)),
                ("preferences", models.TextField(default="")),
                ("notes", models.TextField(default="")),
                ("search_text", models.TextField()),
                ("is_deleted", models.BooleanField(default=False)),
                (
                    "boutique",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.boutique"
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="MeasurementSet",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("garment_type", models.CharField(default="", max_length=120)),
                ("taken_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("unit", models.CharField(choices=[("cm", "Centimetre"), ("in", "Inch")], max_length=2)),
                ("values", models.JSONField()),
                ("notes", models.TextField(default="")),
                (
                    "boutique",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.boutique"
                    ),
                ),
                (
                    "client",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="measurement_sets",
                        to="clients.client",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="client",
            index=models.Index(fields=["boutique", "search_text", "id"], name="clients_cli_boutiqu_9db749_idx"),
        ),
        migrations.AddIndex(
            model_name="client",
            index=models.Index(fields=["boutique", "id"], name="clients_cli_boutiqu_f4a07d_idx"),
        ),
        migrations.AddIndex(
            model_name="measurementset",
            index=models.Index(fields=["boutique", "taken_at"], name="clients_mea_boutiqu_59ab30_idx"),
        ),
        migrations.AddIndex(
            model_name="measurementset",
            index=models.Index(fields=["boutique", "id"], name="clients_mea_boutiqu_071197_idx"),
        ),
    ]
