{% extends "page.html" %}
{% block title %}Confirm your email address{% endblock %}
{% block content %}
<p>Did you create a Rendita account with <strong>{{ email }}</strong>?</p>
<form method="post">
  <input type="hidden" name="code" value="{{ code }}">
  <button>Yes, I created this account</button>
</form>
<p class="hint">If it wasn't you, close this page. The address stays unconfirmed.</p>
{% endblock %}
