{% extends "documents/base.html" %}
{% load formats %}

{% block reference %}
<p class="muted">{{ invoice.issued_on|date:"j F Y" }}</p>
{% if invoice.status == "paid" %}<p class="stamp success">PAID</p>{% endif %}
{% endblock %}

{% block content %}
{% if invoice.voided_at %}
<p class="watermark" aria-hidden="true">VOID</p>
<section class="alert"><strong>VOID</strong> This invoice was cancelled on {{ invoice.voided_at|date:"j F Y" }}. Nothing is payable on it.</section>
{% endif %}

<section class="columns">
  <div>
    <h2>Billed to</h2>
    <p class="name">{{ invoice.buyer.name }}</p>
    {% include "documents/party_details.html" with party=invoice.buyer %}
  </div>
  <div class="panel">
    <p><span class="muted">Order:</span> #{{ invoice.order.number }}</p>
    <p><span class="muted">Place of supply:</span> {{ invoice.place_of_supply_state|state }}</p>
    <p><span class="muted">Reverse charge:</span> No</p>
  </div>
</section>

<section>
  <table class="lines">
    <thead>
      <tr>
        <th>#</th>
        <th>Description</th>
        <th>HSN/SAC</th>
        <th class="number spaced">Qty</th>
        <th class="number spaced">Rate</th>
        <th class="number spaced">GST</th>
        <th class="number spaced">Taxable value</th>
      </tr>
    </thead>
    <tbody>
      {% for line in invoice.lines %}
      <tr>
        <td class="muted nowrap">{{ forloop.counter }}</td>
        <td class="description">{{ line.description }}</td>
        <td class="muted nowrap">{{ line.hsn_sac|default:"–" }}</td>
        <td class="number spaced">{{ line.qty|decimal }} {{ line.unit }}</td>
        <td class="number spaced">{{ line.unit_price|rupees }}</td>
        <td class="number spaced">{{ line.gst_rate }}%</td>
        <td class="number spaced">{{ line.taxable|rupees }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  <p class="footnote">
    {% if invoice.prices_include_gst and has_tax_table %}Rates include GST.{% endif %}
    {% if invoice.discount %}Taxable values are after a discount of <b>{{ invoice.discount|rupees }}</b>.{% endif %}
  </p>
</section>

<div class="unbroken">
  <section class="columns">
    <div class="stack">
      <div>
        <h2>Total in words</h2>
        <p><b>{{ invoice.total|rupees_in_words }}</b></p>
      </div>
      {% if has_tax_table %}{% include "documents/invoice_taxes.html" %}{% endif %}
      {% include "documents/payments.html" %}
    </div>
    <table class="totals">
      <tr><th>Taxable value</th><td class="number">{{ invoice.taxable|rupees }}</td></tr>
      {% if has_tax_table and is_interstate %}
      <tr><th>IGST</th><td class="number">{{ invoice.igst|rupees }}</td></tr>
      {% elif has_tax_table %}
      <tr><th>CGST</th><td class="number">{{ invoice.cgst|rupees }}</td></tr>
      <tr><th>{{ state_tax_label }}</th><td class="number">{{ invoice.sgst|rupees }}</td></tr>
      {% endif %}
      <tr><th>Round off</th><td class="number">{% if invoice.round_off > 0 %}+{% endif %}{{ invoice.round_off|rupees }}</td></tr>
      <tr class="grand-total"><th>Total</th><td class="number">{{ invoice.total|rupees }}</td></tr>
      {% if not invoice.voided_at %}{% include "documents/balance_rows.html" %}{% endif %}
    </table>
  </section>

  <section class="columns closing">
    {% if upi %}
    <div class="qr">
      <img src="{{ upi.qr_data_uri }}" alt="UPI QR code">
      <div>
        <h2>Pay by UPI</h2>
        <p>Scan with any UPI app to pay <b>{{ balance|rupees }}</b></p>
        <p><span class="muted">UPI ID</span> <b>{{ upi.upi_id }}</b></p>
      </div>
    </div>
    {% else %}
    <p class="muted">{% if not invoice.voided_at %}Thank you for choosing {{ seller.name }}.{% endif %}</p>
    {% endif %}
    <div class="signature">
      <p>For <b>{{ seller.name }}</b></p>
      <p class="muted">Authorised signatory</p>
    </div>
  </section>
</div>
{% endblock %}
