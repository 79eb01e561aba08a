{% extends "page.html" %}
{% block title %}Password changed{% endblock %}
{% block content %}
<p>Go back to the Rendita app and sign in with your new password.</p>
{% endblock %}
