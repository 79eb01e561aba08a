{% extends "page.html" %}
{% block title %}This link no longer works{% endblock %}
{% block content %}
<p>It has expired or has already been used.</p>
{% if purpose == "verify_email" %}
<p>Sign in to the Rendita app. If your address still needs confirming, it offers a new link.</p>
{% elif purpose == "reset_password" %}
<p>To get a new one, open the Rendita app and tap <strong>Forgot password</strong>.</p>
{% else %}
<p><a href="deletion">Request a new link</a></p>
{% endif %}
{% endblock %}
