<!doctype html>
<html lang="en-IN">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#430d40">
  <title>{% block title %}{% endblock %}</title>
  <link rel="icon" href="data:,">
  <style nonce="{{ csp_nonce }}">{% include "tracking/base.css" %}</style>
</head>
<body>
  <header class="hero"><div class="hero-content">{% block hero %}{% endblock %}</div></header>
  <main>{% block content %}{% endblock %}</main>
</body>
</html>
