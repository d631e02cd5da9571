{% load formats %}
{% if order.status == "cancelled" %}
  {% if order.advance_decision == "refunded" %}
  <section class="card"><h2>Your payment has been refunded</h2></section>
  {% elif order.paid_total %}
  <section class="card">
    <div>
      <h2>You paid {{ order.paid_total|short_rupees }}</h2>
      <p class="muted">Nothing more is due. Please ask us if you have a question about this payment.</p>
    </div>
  </section>
  {% endif %}
{% elif order.total or order.paid_total or invoice %}
<section class="card">
  <div>
    {% if order.status == "draft" %}
    <h2 class="caption">Estimated total</h2>
    <p class="figure">{{ order.total|short_rupees }}</p>
    {% elif order.balance > 0 %}
    <h2 class="caption">Balance due</h2>
    <p class="figure">{{ order.balance|short_rupees }}</p>
    {% elif order.balance < 0 %}
    <h2 class="caption">Refund due to you</h2>
    <p class="figure">{{ refund_due|short_rupees }}</p>
    {% else %}
    <h2 class="headline success">Paid in full</h2>
    {% endif %}
  </div>
  {% if order.paid_total %}
  <progress value="{{ order.paid_total }}" max="{{ order.total }}" aria-label="Amount paid"></progress>
  <p class="caption">{{ order.paid_total|short_rupees }} paid of {{ order.total|short_rupees }}</p>
  {% endif %}
  {% if upi %}
  <a class="button primary" href="{{ upi.uri }}">Pay {{ order.balance|short_rupees }} by UPI</a>
  <div class="qr">
    <img src="{{ upi.qr_data_uri }}" alt="UPI QR code for {{ order.balance|short_rupees }}">
    <p class="caption">Or scan with any UPI app, or pay to</p>
    <b>{{ upi.upi_id }}</b>
  </div>
  <p class="caption">Your payment appears here once we have recorded it.</p>
  {% endif %}
  {% if invoice %}<a class="button" href="{{ order.tracking_url }}/invoice">View invoice {{ invoice.number }}</a>{% endif %}
</section>
{% endif %}
