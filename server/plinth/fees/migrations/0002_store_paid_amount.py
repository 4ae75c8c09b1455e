from django.db import migrations, models

SET_PAID_AMOUNTS = """
    SET CONSTRAINTS ALL IMMEDIATE;
    UPDATE fees_feestage SET paid_amount = sums.amount
    FROM (
        SELECT fee_stage_id, sum(amount) AS amount FROM fees_payment WHERE voided_at IS NULL GROUP BY fee_stage_id
    ) AS sums
    WHERE sums.fee_stage_id = fees_feestage.id
"""


class Migration(migrations.Migration):
    dependencies = [("fees", "0001_initial")]

    operations = [
        migrations.AddField(
            model_name="feestage",
            name="paid_amount",
            field=models.DecimalField(decimal_places=2, default=0, editable=False, max_digits=14),
        ),
        migrations.RunSQL(SET_PAID_AMOUNTS, reverse_sql=migrations.RunSQL.noop),
        migrations.AddField(
            model_name="feestage",
            name="balance",
            field=models.GeneratedField(
                db_persist=True,
                expression=models.F("amount") - models.F("paid_amount"),
                output_field=models.DecimalField(decimal_places=2, max_digits=14),
            ),
        ),
        migrations.AddIndex(
            model_name="feestage",
            index=models.Index(
                condition=models.Q(balance__gt=0),
                fields=["project"],
                include=["due_date", "balance"],
                name="unpaid_fees",
            ),
        ),
    ]
