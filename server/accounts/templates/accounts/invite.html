{% extends "email/base.html" %}

{% block heading %}Join {{ sender.boutique.name }}{% endblock %}

{% block content %}
<p style="margin: 0;">
  {{ sender.name }} has invited you to the team on Taanka. Your role: <strong>{{ invite.get_role_display }}</strong>.
</p>
{% include "accounts/code.html" with code=invite.code %}
<p style="margin: 0;">
  Open the Taanka app, choose “I have an invite” and enter this code. Use this email address:
  <strong>{{ invite.email }}</strong>
</p>
{% endblock %}

{% block footer %}
The code works once, until {{ invite.expires_at|date:"D, j M" }}. If you weren’t expecting it, you can ignore this email.
{% endblock %}
