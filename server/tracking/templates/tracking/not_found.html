{% extends "tracking/base.html" %}

{% block title %}{% if order %}No invoice yet{% else %}Order not found{% endif %}{% endblock %}

{% block hero %}
<p class="boutique-name">{{ order.boutique.name|default:"Your order" }}</p>
<h1>{% if order %}No invoice yet{% else %}This link doesn’t work{% endif %}</h1>
{% endblock %}

{% block content %}
<section class="card">
  {% if order %}
  <p class="muted">The invoice will appear on your order’s page once we issue it.</p>
  <a class="button primary" href="{{ order.tracking_url }}">View your order</a>
  {% else %}
  <h2>Ask your boutique for a new link</h2>
  <p class="muted">This one may have been replaced, or part of it may have been lost when it was copied.</p>
  {% endif %}
</section>
{% endblock %}
