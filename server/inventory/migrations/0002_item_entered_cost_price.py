from decimal import Decimal

from django.apps.registry import Apps
from django.db import migrations, models
from django.db.backends.base.schema import BaseDatabaseSchemaEditor


def copy_cost_prices(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    apps.get_model("inventory", "Item").objects.update(entered_cost_price=models.F("cost_price"))


class Migration(migrations.Migration):
    dependencies = [("inventory", "0001_initial")]

    operations = [
        migrations.AddField(
            model_name="item",
            name="entered_cost_price",
            field=models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=14),
        ),
        migrations.RunPython(copy_cost_prices, migrations.RunPython.noop),
    ]
