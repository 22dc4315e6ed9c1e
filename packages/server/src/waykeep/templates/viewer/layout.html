<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Waykeep</title>
    <link rel="icon" href="{{ url_for('static', filename='logo.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='viewer.css') }}" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <header>
      <img src="{{ url_for('static', filename='logo.svg') }}" alt="" width="28" height="28" />
      <b class="flexible">Waykeep</b>
      {% block badge %}{% endblock %}
    </header>
    <main>{% block content %}{% endblock %}</main>
    {% block footer %}{% endblock %}
  </body>
</html>
