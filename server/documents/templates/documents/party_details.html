{% load formats %}
{% if party.address %}<p class="muted">{{ party.address|linebreaksbr }}</p>{% endif %}
{% if party.state_code %}<p class="muted">{{ party.state_code|state }}</p>{% endif %}
{% if party.phone %}<p class="muted">{{ party.phone|phone }}</p>{% endif %}
{% if party.gstin %}<p><span class="muted">GSTIN</span> <b>{{ party.gstin }}</b></p>{% endif %}
