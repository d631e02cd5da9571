import uuid
from decimal import Decimal

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import orders.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("clients", "0001_initial"),
        ("inventory", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Order",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("number", models.PositiveIntegerField()),
                ("garment_type", models.CharField(max_length=120)),
                ("design_notes", models.TextField(default="")),
                ("deadline", models.DateField()),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("draft", "Draft"),
                            ("confirmed", "Confirmed"),
                            ("in_production", "In Production"),
                            ("ready", "Ready"),
                            ("delivered", "Delivered"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="draft",
                        max_length=13,
                    ),
                ),
                (
                    "current_stage",
                    models.CharField(
                        choices=[
                            ("sourcing", "Sourcing"),
                            ("cutting", "Cutting"),
                            ("stitching", "Stitching"),
                            ("embroidery", "Embroidery"),
                            ("finishing", "Finishing"),
                        ],
                        max_length=10,
                        null=True,
                    ),
                ),
                ("discount", models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=14)),
                ("prices_include_gst", models.BooleanField(default=False)),
                ("total", models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=14)),
                ("paid_total", models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=14)),
                ("version", models.PositiveIntegerField(default=1)),
                (
                    "tracking_token",
                    models.CharField(
                        default=orders.models.generate_tracking_token, max_length=22, null=True, unique=True
                    ),
                ),
                (
                    "advance_decision",
                    models.CharField(
                        choices=[("pending", "Pending"), ("kept", "Kept"), ("refunded", "Refunded")],
                        max_length=8,
                        null=True,
                    ),
                ),
                ("confirmed_at", models.DateTimeField(null=True)),
                ("ready_at", models.DateTimeField(null=True)),
                ("delivered_at", models.DateTimeField(null=True)),
                ("cancelled_at", models.DateTimeField(null=True)),
                ("updated_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "boutique",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.boutique"
                    ),
                ),
                (
                    "client",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT, related_name="orders", to="clients.client"
                    ),
                ),
                (
                    "created_by",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="accounts.member",
                    ),
                ),
                (
                    "measurement_set",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="orders",
                        to="clients.measurementset",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="OrderLine",
            fields=[
                ("id", models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name="ID")),
                ("kind", models.CharField(choices=[("service", "Service"), ("item", "Item")], max_length=7)),
                ("description", models.CharField(max_length=120)),
                ("qty", models.DecimalField(decimal_places=3, max_digits=11)),
                ("unit", models.CharField(choices=[("m", "Metre"), ("pc", "Piece")], default="pc", max_length=2)),
                ("unit_price", models.DecimalField(decimal_places=2, max_digits=14)),
                ("hsn_sac", models.CharField(default="", max_length=8)),
                ("gst_rate", models.PositiveSmallIntegerField()),
                ("client_supplied", models.BooleanField(default=False)),
                (
                    "item",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="order_lines",
                        to="inventory.item",
                    ),
                ),
                (
                    "order",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="lines", to="orders.order"
                    ),
                ),
            ],
            options={
                "ordering": ["id"],
            },
        ),
        migrations.CreateModel(
            name="Sketch",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("file", models.FileField(max_length=120, upload_to=orders.models.build_sketch_path)),
                (
                    "boutique",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.boutique"
                    ),
                ),
                (
                    "order",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="sketches", to="orders.order"
                    ),
                ),
            ],
            options={
                "ordering": ["created_at"],
            },
        ),
        migrations.CreateModel(
            name="Task",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "stage",
                    models.CharField(
                        choices=[
                            ("sourcing", "Sourcing"),
                            ("cutting", "Cutting"),
                            ("stitching", "Stitching"),
                            ("embroidery", "Embroidery"),
                            ("finishing", "Finishing"),
                        ],
                        max_length=10,
                    ),
                ),
                ("due_date", models.DateField(null=True)),
                (
                    "status",
                    models.CharField(
                        choices=[("todo", "Todo"), ("started", "Started"), ("done", "Done")],
                        default="todo",
                        max_length=7,
                    ),
                ),
                ("is_skipped", models.BooleanField(default=False)),
                ("note", models.TextField(default="")),
                ("updated_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "assignee",
                    models.ForeignKey(
                        null=True, on_delete=django.db.models.deletion.RESTRICT, related_name="+", to="accounts.member"
                    ),
                ),
                (
                    "boutique",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="accounts.boutique"
                    ),
                ),
                (
                    "order",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="tasks",
                        to="orders.order",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="order",
            index=models.Index(fields=["boutique", "deadline", "number"], name="orders_orde_boutiqu_2905eb_idx"),
        ),
        migrations.AddIndex(
            model_name="order",
            index=models.Index(
                fields=["boutique", "status", "deadline", "number"], name="orders_orde_boutiqu_5af6fb_idx"
            ),
        ),
        migrations.AddIndex(
            model_name="order",
            index=models.Index(fields=["boutique", "status", "number"], name="orders_orde_boutiqu_f2c2a8_idx"),
        ),
        migrations.AddConstraint(
            model_name="order",
            constraint=models.UniqueConstraint(fields=("boutique", "number"), name="order_number_unique_per_boutique"),
        ),
        migrations.AddConstraint(
            model_name="orderline",
            constraint=models.CheckConstraint(condition=models.Q(("qty__gt", 0)), name="order_line_qty_positive"),
        ),
        migrations.AddIndex(
            model_name="task",
            index=models.Index(fields=["boutique", "created_at"], name="orders_task_boutiqu_c25ffe_idx"),
        ),
        migrations.AddConstraint(
            model_name="task",
            constraint=models.UniqueConstraint(fields=("order", "stage"), name="task_stage_unique_per_order"),
        ),
    ]
