{% load formats %}
{% if payments %}
<div>
  <h2>Payments</h2>
  <table class="compact">
    {% for payment in payments %}
    <tr>
      <td>{{ payment.at|date:"j M Y" }}</td>
      <td>{{ payment.get_method_display }}{% if payment.kind == "refund" %} · refund{% elif payment.is_advance %} · advance{% endif %}</td>
      <td class="number">{{ payment.signed_amount|rupees }}</td>
    </tr>
    {% endfor %}
  </table>
</div>
{% endif %}
