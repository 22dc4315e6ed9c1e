{% extends "viewer/layout.html" %}
{% from "viewer/icons.html" import icon %}
{% block content %}
<span class="circle outcome neutral">{{ icon("eye-off") }}</span>
<form method="post">
  {% if is_opted_out %}
  <h1>You won’t get messages from {{ traveller_name }}</h1>
  <p class="secondary">Waykeep shows them that it can’t reach you, so they can choose someone else.</p>
  <button class="button soft" name="resume">Get their messages again</button>
  {% else %}
  <h1>Stop messages from {{ traveller_name }}?</h1>
  <p class="secondary">
    You’ll no longer be told if they send an SOS, miss a check-in or share their location. Waykeep will show them that it can’t reach you.
  </p>
  <button class="button danger">Stop all messages</button>
  {% endif %}
</form>
{% endblock %}

{% block footer %}
<footer><a href="{{ url_for('.show_watch', token=token) }}">Go back</a></footer>
{% endblock %}
