<section class="card">
  <div>
    {% if order.status == "draft" %}
    <h2 class="headline">We’re putting your order together</h2>
    <p class="muted">It is planned for {{ order.deadline|date:"D, j M" }}. You can follow its progress here once it is confirmed.</p>
    {% elif order.status == "cancelled" %}
    <h2 class="headline">This order was cancelled</h2>
    <p class="muted">If you weren’t expecting this, please get in touch with us.</p>
    {% elif order.status == "delivered" %}
    <h2 class="headline">Delivered on {{ order.delivered_at|date:"j M Y" }}</h2>
    <p class="muted">Thank you for choosing us. We hope you love wearing it.</p>
    {% elif order.status == "ready" %}
    <h2 class="headline success">Ready to collect</h2>
    <p class="muted">It’s finished and waiting for you.</p>
    {% elif is_past_deadline %}
    <h2 class="headline">We’re still working on it</h2>
    <p class="muted">It was due on {{ order.deadline|date:"D, j M" }}. Please ask us for a new date.</p>
    {% else %}
    <p class="caption">Ready by</p>
    <h2 class="headline">{{ order.deadline|date:"l, j F" }}</h2>
    {% endif %}
  </div>
  {% if steps %}
  <ol class="steps" aria-label="Progress">
    {% for step in steps %}
    <li class="{{ step.status }}">
      <svg class="marker" viewBox="0 0 32 32" aria-hidden="true">
        <circle cx="16" cy="16" r="15"/>
        {% if step.status == "done" %}<path d="m10 16.5 4 4 8-9"/>{% elif step.status == "started" %}<circle class="dot" cx="16" cy="16" r="4"/>{% endif %}
      </svg>
      <div class="row">
        <div><b>{{ step.label }}</b><p class="caption">{{ step.description }}</p></div>
        <span class="caption step-status">{% if step.status == "done" %}Done{% elif step.status == "started" %}Now{% else %}To come{% endif %}</span>
      </div>
    </li>
    {% endfor %}
  </ol>
  {% endif %}
</section>
