<!doctype html>
<html lang="en-IN">
<head>
  <meta charset="utf-8">
  {# The width of A4 in CSS pixels, so that a phone scales the page like a PDF. #}
  <meta name="viewport" content="width=794">
  <title>{{ title }} {{ document_number }} · {{ seller.name }}</title>
  <link rel="icon" href="data:,">
  <style{% if csp_nonce %} nonce="{{ csp_nonce }}"{% endif %}>{% include "documents/base.css" %}</style>
</head>
<body>
  <header class="letterhead">
    <div>
      <p class="seller-name">{{ seller.name }}</p>
      {% include "documents/party_details.html" with party=seller %}
    </div>
    <div class="reference">
      <h1>{{ title }}</h1>
      <strong>{{ document_number }}</strong>
      {% block reference %}{% endblock %}
    </div>
  </header>
  {% block content %}{% endblock %}
</body>
</html>
