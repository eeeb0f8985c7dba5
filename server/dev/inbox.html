<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Moftah development inbox</title>
    <style>
      body { max-width: 640px; margin: auto; padding: 16px; background: #f8fafc; color: #1e293b; font: 15px/1.5 system-ui, sans-serif; }
      article { margin-block: 12px; padding: 16px; border: 1px solid #e2e8f0; border-radius: 12px; background: #ffffff; }
      h2 { margin: 0; font-size: 17px; }
      small { color: #64748b; }
      pre { margin-bottom: 0; font: inherit; white-space: pre-wrap; }
    </style>
  </head>
  <body>
    <h1>Development inbox</h1>
    <a href="/">Refresh</a>
    {% for message in messages %}
    <article>
      <h2 dir="auto">{{ message.Subject }}</h2>
      <small>To {{ message.To }} · {{ message.Date }}</small>
      <pre dir="auto">{{ message.get_body('plain').get_content() }}</pre>
    </article>
    {% else %}
    <article>No mail yet. Approve an application or reset a password, then refresh.</article>
    {% endfor %}
  </body>
</html>
