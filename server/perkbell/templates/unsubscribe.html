<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <title>Perkbell email reminders</title>
    <style>
      main {
        max-width: 26rem;
        margin: 15vh auto 0;
        padding: 0 1.25rem;
        font-family: system-ui, sans-serif;
        line-height: 1.5;
      }
      button {
        min-height: 3rem;
        padding: 0 1.5rem;
        border: 0;
        border-radius: 0.875rem;
        background: #2f5fd0;
        color: #ffffff;
        font: inherit;
        font-weight: 700;
      }
    </style>
  </head>
  <body>
    <main>
      {% if not profile %}
      <h1>This link doesn't work</h1>
      <p>You can turn email reminders off in the Perkbell app, under Settings.</p>
      {% elif profile.email_reminders_enabled %}
      <h1>Turn off email reminders?</h1>
      <p>Perkbell will stop emailing you. Reminders on your phone stay as they are.</p>
      <form method="post"><button>Turn off emails</button></form>
      {% else %}
      <h1>Email reminders are off</h1>
      <p>You can turn them back on in the Perkbell app, under Settings.</p>
      {% endif %}
    </main>
  </body>
</html>
