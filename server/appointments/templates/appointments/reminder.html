{% extends "email/base.html" %}
{% load formats %}

{% block title %}{{ boutique.name }}{% endblock %}
{% block sender %}{{ boutique.name }}{% endblock %}
{% block heading %}Your {{ appointment.type }} is coming up{% endblock %}

{% block content %}
  <p style="margin: 0 0 20px;">Hello {{ appointment.client.name }}, we look forward to seeing you.</p>
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    <tr>
      <td bgcolor="#F4EDF3" style="padding: 18px 20px; border-radius: 18px;">
        <p style="margin: 0; font-size: 17px; font-weight: 700;">{{ appointment.start|date:"l, j F Y" }}</p>
        <p style="margin: 2px 0; color: #86206F; font-size: 32px; line-height: 38px; font-weight: 800;">
          {{ start_time }}
        </p>
        <p style="margin: 0; color: #6E5C6C; font-size: 14px;">
          India time · about {{ appointment.duration_min }} minutes
        </p>
      </td>
    </tr>
  </table>
  {% if boutique.address %}
    <p style="margin: 20px 0 0; color: #6E5C6C; font-size: 13px; font-weight: 700;">Where</p>
    <p style="margin: 0;">{{ boutique.address|linebreaksbr }}</p>
  {% endif %}
  {% if order %}
    <p style="margin: 20px 0 0; color: #6E5C6C; font-size: 13px; font-weight: 700;">Order #{{ order.number }}</p>
    <p style="margin: 0;">{{ order.garment_type }}</p>
    {% if order.tracking_url %}
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top: 20px;">
        <tr>
          <td align="center" bgcolor="#86206F" style="border-radius: 14px;">
            <a href="{{ order.tracking_url }}"
              style="display: block; padding: 13px; color: #FFFFFF; font-weight: 700; text-decoration: none;">
              Follow your order
            </a>
          </td>
        </tr>
      </table>
    {% endif %}
  {% endif %}
  <p style="margin: 20px 0 0;">
    Need another time?
    {% if boutique.phone %}
      Please call us on
      <a href="tel:{{ boutique.phone }}"
        style="color: #86206F; font-weight: 700; white-space: nowrap;">{{ boutique.phone|phone }}</a>.
    {% else %}
      Please get in touch with us.
    {% endif %}
  </p>
{% endblock %}

{% block footer %}You have an appointment at {{ boutique.name }}. Replies to this email don't reach us.{% endblock %}
