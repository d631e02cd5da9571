{% extends "documents/order_base.html" %}
{% load formats %}

{% block client_details %}{% include "documents/party_details.html" with party=order.client %}{% endblock %}

{% block order_content %}
{% if line_values %}
<section>
  <table class="lines">
    <thead>
      <tr>
        <th>#</th>
        <th>Description</th>
        <th class="number spaced">Qty</th>
        <th class="number spaced">Rate</th>
        <th class="number spaced">Amount</th>
      </tr>
    </thead>
    <tbody>
      {% for line, value in line_values %}
      <tr>
        <td class="muted nowrap">{{ forloop.counter }}</td>
        <td class="description">{{ line.description }}</td>
        <td class="number spaced">{{ line.qty|decimal }} {{ line.unit }}</td>
        {% if line.client_supplied %}
        <td class="number spaced muted" colspan="2">Supplied by you</td>
        {% else %}
        <td class="number spaced">{{ line.unit_price|rupees }}</td>
        <td class="number spaced">{{ value|rupees }}</td>
        {% endif %}
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {% if has_included_gst %}<p class="footnote">Rates include GST.</p>{% endif %}
</section>
{% endif %}

<div class="unbroken">
  <section class="columns">
    <div>{% include "documents/payments.html" %}</div>
    <table class="totals">
      <tr><th>Subtotal</th><td class="number">{{ subtotal|rupees }}</td></tr>
      {% if order.discount %}<tr><th>Discount</th><td class="number">−{{ order.discount|rupees }}</td></tr>{% endif %}
      {% if adjustment %}<tr><th>{{ adjustment_label }}</th><td class="number">{{ adjustment|rupees }}</td></tr>{% endif %}
      <tr class="grand-total"><th>Total</th><td class="number">{{ order.total|rupees }}</td></tr>
      {% if order.status != "cancelled" %}{% include "documents/balance_rows.html" %}{% endif %}
    </table>
  </section>

  {% if tracking_qr_data_uri %}
  <section class="qr">
    <img src="{{ tracking_qr_data_uri }}" alt="QR code of the order’s page">
    <div>
      <h2>Follow your order</h2>
      <p>Scan to see its progress, your next appointment and the balance.</p>
      <p class="muted">{{ order.tracking_url }}</p>
    </div>
  </section>
  {% endif %}
  <section class="muted">Please keep this slip until you collect your order. It is not a tax invoice.</section>
</div>
{% endblock %}
