{% extends "email/layout.html" %}
{% block content %}
<p style="margin: 0">Your sign-in code is</p>
<p style="margin: 4px 0 16px; font-size: 32px; font-weight: 700; letter-spacing: 4px">{{ code }}</p>
<p style="margin: 0; color: #6a6a6a">It works once, for {{ lifetime_minutes }} minutes. If you didn’t ask for it, you can ignore this e-mail.</p>
{% endblock %}
