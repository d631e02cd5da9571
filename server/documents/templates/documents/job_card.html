{% extends "documents/order_base.html" %}
{% load formats %}

{% block order_content %}
{% for task in tasks %}{% if task.note and task.status != "done" %}
<section class="alert instructions"><b>Alteration, {{ task.stage }}:</b> {{ task.note|linebreaksbr }}</section>
{% endif %}{% endfor %}

<section>
  {% if measurement_set %}
  <h2>Measurements in {% if measurement_set.unit == "in" %}inches{% else %}centimetres{% endif %} · taken {{ measurement_set.taken_at|date:"j M Y" }}</h2>
  <dl class="measurements">
    {% for name, value in measurements %}
    <div><dt>{{ name|capfirst }}</dt><dd>{{ value|measurement:measurement_set.unit }}</dd></div>
    {% endfor %}
  </dl>
  {% if measurement_set.notes %}<p class="instructions">{{ measurement_set.notes|linebreaksbr }}</p>{% endif %}
  {% else %}
  <h2>Measurements</h2>
  <p class="muted">This order has no measurements.</p>
  {% endif %}
</section>

<div class="design">
  <div>
    {% if order.design_notes %}
    <section>
      <h2>Design notes</h2>
      <p class="instructions">{{ order.design_notes|linebreaksbr }}</p>
    </section>
    {% endif %}

    {% if order.lines.all %}
    <section>
      <table class="lines">
        <thead><tr><th colspan="2">Work and materials</th><th class="number">Qty</th></tr></thead>
        <tbody>
          {% for line in order.lines.all %}
          <tr>
            <td class="description">{{ line.description }}</td>
            <td class="muted nowrap">{% if line.client_supplied %}Client-supplied{% endif %}</td>
            <td class="number spaced">{{ line.qty|decimal }} {{ line.unit }}</td>
          </tr>
          {% endfor %}
        </tbody>
      </table>
    </section>
    {% endif %}
  </div>
  {% if sketch_data_uris %}
  <section class="sketches"><img src="{{ sketch_data_uris.0 }}" alt="Sketch 1"></section>
  {% endif %}
</div>

{% if tasks %}
<section class="unbroken">
  <table class="lines stages">
    <thead><tr><th>Stage</th><th>Assigned to</th><th>Due</th><th>Status</th></tr></thead>
    <tbody>
      {% for task in tasks %}
      <tr>
        <td><b>{{ task.get_stage_display }}</b></td>
        <td>{{ task.assignee.name|default:"–" }}</td>
        <td>{{ task.due_date|date:"D, j M"|default:"–" }}</td>
        <td>
          {% if task.is_skipped %}<span class="muted">Not needed</span>
          {% elif task.status == "done" %}<b class="success">Done</b>
          {% else %}<span class="checkbox"></span> {% if task.status == "started" %}Started{% else %}To do{% endif %}
          {% endif %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</section>
{% endif %}

{% if sketch_data_uris|length > 1 %}
<section>
  <h2>More sketches</h2>
  <div class="sketches">
    {% for data_uri in sketch_data_uris|slice:"1:" %}<img src="{{ data_uri }}" alt="Sketch {{ forloop.counter|add:1 }}">{% endfor %}
  </div>
</section>
{% endif %}
{% endblock %}
