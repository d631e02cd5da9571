{% extends "documents/base.html" %}

{% block reference %}
<p class="muted">{{ order.created_at|date:"j F Y" }}</p>
{% endblock %}

{% block content %}
{% if order.status == "cancelled" %}
<section class="alert"><strong>CANCELLED</strong> This order was cancelled on {{ order.cancelled_at|date:"j F Y" }}.</section>
{% endif %}

<section class="columns">
  <div>
    <h2>Made for</h2>
    <p class="name">{{ order.client.name }}</p>
    {% block client_details %}{% endblock %}
  </div>
  <dl class="panel">
    <dt>Garment</dt>
    <dd class="name">{{ order.garment_type }}</dd>
    <dt>Ready by</dt>
    <dd class="deadline">{{ order.deadline|date:"D, j M Y" }}</dd>
  </dl>
</section>
{% block order_content %}{% endblock %}
{% endblock %}
