import uuid
from decimal import Decimal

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
            name="Item",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("name", models.CharField(max_length=120)),
                (
                    "category",
                    models.CharField(
                        choices=[
                            ("fabric", "Fabric"),
                            ("trim", "Trim"),
                            ("readymade", "Readymade"),
                            ("other", "Other"),
                        ],
                        max_length=9,
                    ),
                ),
                ("unit", models.CharField(choices=[("m", "Metre"), ("pc", "Piece")], max_length=2)),
                ("on_hand", models.DecimalField(decimal_places=3, default=Decimal("0"), max_digits=11)),
                ("reserved", models.DecimalField(decimal_places=3, default=Decimal("0"), max_digits=11)),
                ("low_stock_at", models.DecimalField(decimal_places=3, default=Decimal("0"), max_digits=11)),
                ("cost_price", models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=14)),
                ("sell_price", models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=14)),
                ("hsn_sac", models.CharField(default="", max_length=8)),
                ("gst_rate", models.PositiveSmallIntegerField(default=0)),
                (
                    "boutique",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.boutique"
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="StockMove",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("qty", models.DecimalField(decimal_places=3, max_digits=11)),
                (
                    "reason",
                    models.CharField(
                        choices=[
                            ("purchase", "Purchase"),
                            ("reserve", "Reserve"),
                            ("release", "Release"),
                            ("consume", "Consume"),
                            ("adjust", "Adjust"),
                        ],
                        max_length=8,
                    ),
                ),
                ("ref_id", models.UUIDField(db_index=True, null=True)),
                ("note", models.TextField(default="")),
                (
                    "boutique",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.boutique"
                    ),
                ),
                (
                    "by",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="accounts.member",
                    ),
                ),
                (
                    "item",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="moves",
                        to="inventory.item",
                    ),
                ),
            ],
        ),
        migrations.AddConstraint(
            model_name="item",
            constraint=models.CheckConstraint(
                condition=models.Q(("reserved__gte", 0), ("reserved__lte", models.F("on_hand"))),
                name="item_reserved_within_on_hand",
            ),
        ),
        migrations.AddIndex(
            model_name="stockmove",
            index=models.Index(fields=["item", "boutique", "created_at"], name="inventory_s_item_id_ed01c2_idx"),
        ),
        migrations.AddIndex(
            model_name="stockmove",
            index=models.Index(fields=["boutique", "created_at"], name="inventory_s_boutiqu_64f264_idx"),
        ),
    ]
