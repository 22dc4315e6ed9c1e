{# The script fetches this page again and replaces each element that has data-live. #}
{% extends "viewer/layout.html" %}
{% from "viewer/icons.html" import icon %}
{% set first_name = watch.traveller_name.split(" ")[0] %}
{% set is_alert = watch.kind != "share" %}
{% set point = watch.last_point %}
{% set refresh_url = url_for(".show_watch", token=token, refresh=1) %}

{% block head %}
{% if watch.is_open %}<noscript><meta http-equiv="refresh" content="30; url={{ refresh_url }}" /></noscript>{% endif %}
<script type="module" src="{{ url_for('static', filename='viewer/main.js') }}"></script>
{% endblock %}

{% block badge %}
<span id="badge" data-live><span class="badge {{ summary.tone }}">{{ icon(summary.icon) }} {{ summary.badge }}</span></span>
{% endblock %}

{% block content %}
<div id="summary" data-live aria-live="polite">
  {% if not watch.is_open %}<span class="circle outcome {{ summary.tone }}">{{ icon(summary.icon) }}</span>{% endif %}
  <h1>{{ watch.traveller_name }}<br />{{ summary.headline }}</h1>
  <p class="secondary">{{ summary.explanation }}</p>
</div>

<p id="connection" class="notice warning" role="status" hidden>No connection. This page may be out of date.</p>

<div id="map" role="img" aria-label="Map of the last location" hidden><small>© OpenStreetMap</small></div>

<div id="location" data-live>
  {% if point %}
  <div class="card row" id="position" data-position="{{ [point.lng, point.lat] | tojson | forceescape }}" data-trail="{{ trail | tojson | forceescape }}" data-name="{{ watch.traveller_name }}" data-kind="{{ watch.kind }}">
    <div class="flexible">
      <b>
        Last seen {{ format_local_time(point.at) }} ·
        <span class="unbroken {{ 'late' if watch.status == 'stale' }}">{{ format_age(point.at) }}</span>
      </b>
      {% if watch.location_description %}<small>{{ watch.location_description.name }}</small>{% endif %}
      <small>
        {{ "%.5f, %.5f" | format(point.lat, point.lng) }}
        {%- if point.battery_percent is not none %} · <span class="unbroken">battery {{ point.battery_percent }}%</span>{% endif %}
      </small>
    </div>
    <a class="directions" href="{{ directions_url }}" rel="noreferrer"><span class="circle">{{ icon("corner-up-right") }}</span>Directions</a>
  </div>
  {% elif watch.is_open %}
  <div class="card row">
    <span class="circle">{{ icon("map-pin-off") }}</span>
    <div class="flexible"><b>No location yet</b><small>It appears here as soon as their phone sends one.</small></div>
  </div>
  {% endif %}
</div>

<div id="actions" data-live>
  {% if watch.trip and watch.trip.driver %}
  {% set driver = watch.trip.driver %}
  <div class="card row">
    <span class="circle">{{ icon("car-front") }}</span>
    <div class="flexible">
      <b>{{ driver.display_name }}</b>
      <small>Driver · {{ driver.colour or "" }} {{ driver.make or driver.vehicle_type }}</small>
    </div>
    {% if driver.plate %}<b class="plate">{{ driver.plate }}</b>{% endif %}
  </div>
  {% endif %}

  {% for acknowledgement in watch.acknowledgements %}
  <p class="notice success">{{ icon("hand") }} {{ acknowledgement.name }} is on it, since {{ format_local_time(acknowledgement.acknowledged_at) }}</p>
  {% endfor %}

  {% if watch.is_open %}
  <form class="buttons" method="post" action="{{ url_for('.acknowledge_alert', token=token) }}">
    {% if watch.traveller_phone %}
    <a class="button" href="tel:{{ watch.traveller_phone }}">{{ icon("phone") }} Call {{ first_name }}</a>
    {% endif %}
    {% if is_alert and watch.acknowledged_at %}
    <span class="button success">{{ icon("check") }} You’re on it</span>
    {% elif is_alert %}
    <button class="button soft">{{ icon("hand") }} I’m on it</button>
    {% endif %}
  </form>
  {% if is_alert and not watch.acknowledged_at %}<small class="centered">“I’m on it” tells {{ first_name }} and their other contacts.</small>{% endif %}
  {% endif %}

  {% if is_alert and watch.end_reason != "safe" and emergency_number %}
  <p class="centered">No answer and worried? <a class="emergency" href="tel:{{ emergency_number }}">Call {{ emergency_number }}</a></p>
  {% endif %}
</div>
{% endblock %}

{% block footer %}
<footer>
  <a id="refresh" href="{{ refresh_url }}">Refresh</a>
  <a href="{{ url_for('.show_opt_out', token=token) }}">{{ "Resume" if watch.is_opted_out else "Stop" }} messages from {{ first_name }}</a>
  <small>Times are local to {{ first_name }} ({{ watch.time_zone | replace("_", " ") }}).</small>
</footer>
{% endblock %}
