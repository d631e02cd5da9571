{% load formats %}
<tr><th>Paid</th><td class="number">{{ paid_total|rupees }}</td></tr>
{% if balance < 0 %}
<tr class="balance"><th>Refund due</th><td class="number">{{ refund_due|rupees }}</td></tr>
{% else %}
<tr class="balance"><th>Balance due</th><td class="number">{{ balance|rupees }}</td></tr>
{% endif %}
