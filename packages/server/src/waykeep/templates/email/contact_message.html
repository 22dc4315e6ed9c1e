{% extends "email/layout.html" %}
{% block content %}
{% set accent_color = "#d70015" if message.is_urgent else "#0761e0" %}
<h1 style="margin: 0 0 12px; font-size: 24px; line-height: 1.25">{{ message.sentences[0] }}</h1>
{% for sentence in message.sentences[1:] %}
<p style="margin: 0 0 8px">{{ sentence }}</p>
{% endfor %}
{% if message.link_label %}
<p style="margin: 20px 0 0">
  <a href="{{ link_url }}" style="display: block; padding: 14px; border-radius: 12px; background: {{ accent_color }}; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{ message.link_label }}</a>
</p>
{% endif %}
<p style="margin: 24px 0 0; color: #6a6a6a; font-size: 13px">
  {{ message.traveller_name }} chose you as a trusted contact on Waykeep.
  <a href="{{ opt_out_url }}" style="color: #6a6a6a">Stop all their messages</a>
</p>
{% endblock %}
