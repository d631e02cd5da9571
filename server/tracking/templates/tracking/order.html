{% extends "tracking/base.html" %}
{% load formats %}

{% block title %}Order #{{ order.number }} · {{ boutique.name }}{% endblock %}

{% block hero %}
<p class="boutique-name">{{ boutique.name }}</p>
<h1>{{ order.garment_type }}</h1>
<p>For {{ order.client.name }} · Order #{{ order.number }}</p>
<p class="badge {{ order.status }}">{{ status_label }}</p>
{% endblock %}

{% block content %}
{% include "tracking/progress.html" %}

{% if appointment %}
<section class="card appointment">
  <p class="date-tile" aria-hidden="true"><b>{{ appointment.start|date:"j" }}</b>{{ appointment.start|date:"M" }}</p>
  <div>
    <p class="caption">Next appointment</p>
    <h2>{{ appointment.get_type_display }} at {{ appointment.start|date:"g:i A"|lower }}</h2>
    <p class="muted">{{ appointment.start|date:"l, j F" }}</p>
  </div>
</section>
{% endif %}

{% include "tracking/payment.html" %}

{% if order.lines.all %}
<section class="card">
  <h2>In this order</h2>
  <ul class="lines">
    {% for line in order.lines.all %}
    <li class="row"><span>{{ line.description }}</span><span class="muted">{{ line.qty|decimal }} {{ line.unit }}</span></li>
    {% endfor %}
  </ul>
</section>
{% endif %}

{% if boutique.address or boutique.phone %}
<section class="card">
  <div>
    <h2>{{ boutique.name }}</h2>
    {% if boutique.address %}<p class="muted">{{ boutique.address|linebreaksbr }}</p>{% endif %}
    {% if boutique.phone %}<p class="muted">{{ boutique.phone|phone }}</p>{% endif %}
  </div>
  {% if boutique.phone %}
  <div class="actions">
    <a class="button" href="tel:{{ boutique.phone }}">Call</a>
    <a class="button" href="https://wa.me/{{ boutique.phone|cut:'+' }}">WhatsApp</a>
  </div>
  {% endif %}
</section>
{% endif %}

<p class="caption footer">Anyone with this link can see this page, so share it with care.</p>
{% endblock %}
