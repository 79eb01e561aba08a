{% extends "page.html" %}
{% block title %}Delete this account?{% endblock %}
{% block content %}
<p>This deletes <strong>{{ email }}</strong> with its financing profile, search area, likes,
  passes, figures and notes. It cannot be undone.</p>
<form method="post">
  <input type="hidden" name="code" value="{{ code }}">
  <button class="danger">Delete my account</button>
</form>
<p class="hint">To keep your account, close this page.</p>
{% endblock %}
