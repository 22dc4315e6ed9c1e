<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px 12px; background: #f2f2f7; color: #111114; font: 16px/1.5 Inter, system-ui, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; padding: 24px; background: #ffffff; border: 1px solid #e5e5e5; border-radius: 16px">
      <p style="margin: 0 0 16px; color: #0761e0; font-weight: 700">Waykeep</p>
      {% block content %}{% endblock %}
    </div>
  </body>
</html>
