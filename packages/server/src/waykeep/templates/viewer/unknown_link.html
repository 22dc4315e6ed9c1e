{% extends "viewer/layout.html" %}
{% from "viewer/icons.html" import icon %}
{% block content %}
<span class="circle outcome neutral">{{ icon("map-pin-off") }}</span>
<h1>This link doesn’t work</h1>
<p class="secondary">
  It may be incomplete, or it may have been withdrawn. Check that you opened the whole link.
</p>
<p>If you’re worried about someone, call them, or your local emergency number.</p>
{% endblock %}
