{% extends "page.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<p>We will email you a link to delete your Rendita account with its financing profile, search
  area, likes, passes, figures and notes. You can also delete it in the app, under Settings.</p>
<form method="post">
  <label for="email">Email address</label>
  <input id="email" name="email" type="email" autocomplete="email" required value="{{ email }}"
    {% if error %}aria-invalid="true" aria-describedby="hint"{% endif %}>
  {% if error %}
  <p id="hint" class="hint" role="alert">{{ error }}</p>
  {% endif %}
  <button>Email me the link</button>
</form>
{% endblock %}
