{% extends "page.html" %}
{% block title %}Email address confirmed{% endblock %}
{% block content %}
<p>You can now sign in on any device. Go back to the Rendita app to continue.</p>
{% endblock %}
