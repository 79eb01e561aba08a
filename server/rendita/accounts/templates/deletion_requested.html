{% extends "page.html" %}
{% block title %}Check your inbox{% endblock %}
{% block content %}
<p>If <strong>{{ email }}</strong> has a Rendita account, a link is on its way. Nothing is deleted
  until you open it and confirm.</p>
{% endblock %}
