from django.apps.registry import Apps
from django.db import migrations, models
from django.db.backends.base.schema import BaseDatabaseSchemaEditor


def copy_live_invoice_ids(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    live_invoices = apps.get_model("billing", "Invoice").objects.filter(order=models.OuterRef("id"), voided_at=None)
    apps.get_model("orders", "Order").objects.update(invoice_id=models.Subquery(live_invoices.values("id")))


class Migration(migrations.Migration):
    dependencies = [("billing", "0001_initial"), ("orders", "0001_initial")]

    operations = [
        migrations.AddField(model_name="order", name="invoice_id", field=models.UUIDField(null=True)),
        migrations.RunPython(copy_live_invoice_ids, migrations.RunPython.noop),
        migrations.AddIndex(
            model_name="order",
            index=models.Index(
                condition=models.Q(("invoice_id", None)),
                fields=["boutique", "status", "number"],
                name="order_not_invoiced",
            ),
        ),
    ]
