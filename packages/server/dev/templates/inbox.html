<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="refresh" content="5" />
    <title>Waykeep dev inbox</title>
    <style>
      :root { color-scheme: light dark; font: 15px/1.5 system-ui, sans-serif; }
      body { max-width: 680px; margin: 32px auto; padding: 0 20px; }
      article { margin: 12px 0; padding: 16px; border: 1px solid #8886; border-radius: 12px; }
      h2 { margin: 4px 0; font-size: 16px; }
      p { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere; }
    </style>
  </head>
  <body>
    <h1>Dev inbox</h1>
    {% for message in messages | reverse %}
    <article>
      <small><b>{{ message.channel | upper }}</b> to {{ message.to }}</small>
      {% if message.subject %}<h2>{{ message.subject }}</h2>{% endif %}
      <p>{{ message.body | urlize }}</p>
    </article>
    {% else %}
    <p>No messages yet. Sign-in codes and alerts appear here, newest first.</p>
    {% endfor %}
  </body>
</html>
