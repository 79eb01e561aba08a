{% extends "page.html" %}
{% block title %}Choose a new password{% endblock %}
{% block content %}
<p><strong>{{ email }}</strong></p>
<p>Saving it signs you out on all your devices.</p>
<form method="post">
  <input type="hidden" name="code" value="{{ code }}">
  <input hidden autocomplete="username" value="{{ email }}">
  <label for="password">New password</label>
  <input id="password" name="password" type="password" autocomplete="new-password" required
    minlength="{{ min_password_length }}" aria-describedby="hint"
    aria-invalid="{{ 'true' if error else 'false' }}">
  {% if error %}
  <p id="hint" class="hint" role="alert">{{ error }}</p>
  {% else %}
  <p id="hint" class="hint">At least {{ min_password_length }} characters.</p>
  {% endif %}
  <button>Save password</button>
</form>
{% endblock %}
