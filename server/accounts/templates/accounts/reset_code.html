{% extends "email/base.html" %}

{% block heading %}Reset your password{% endblock %}

{% block content %}
<p style="margin: 0;">Hello {{ user.name }}, enter this code in the Taanka app to choose a new password.</p>
{% include "accounts/code.html" %}
<p style="margin: 0;">It works once, for {{ lifetime_minutes }} minutes.</p>
{% endblock %}

{% block footer %}If you didn’t ask for this code, ignore this email and your password stays the same.{% endblock %}
