<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · Rendita</title>
    <style>{% include "page.css" %}</style>
  </head>
  <body>
    <header>{% include "logo.svg" %}</header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
