{% load formats %}
<div>
  <h2>Tax by rate</h2>
  <table class="compact">
    <thead>
      <tr>
        <th>GST</th>
        <th class="number">Taxable</th>
        {% if is_interstate %}
        <th class="number">IGST</th>
        {% else %}
        <th class="number">CGST</th>
        <th class="number">{{ state_tax_label }}</th>
        {% endif %}
      </tr>
    </thead>
    <tbody>
      {% for tax in invoice.taxes %}
      <tr>
        <td>{{ tax.gst_rate }}%</td>
        <td class="number">{{ tax.taxable|rupees }}</td>
        {% if is_interstate %}
        <td class="number">{{ tax.igst|rupees }}</td>
        {% else %}
        <td class="number">{{ tax.cgst|rupees }} <span class="muted">({{ tax.gst_rate|half_rate }}%)</span></td>
        <td class="number">{{ tax.sgst|rupees }} <span class="muted">({{ tax.gst_rate|half_rate }}%)</span></td>
        {% endif %}
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
