{% extends "page.html" %}
{% block title %}Account deleted{% endblock %}
{% block content %}
<p>Your email address and sign-in details are erased, and all your devices are signed out. The
  rest of your data is removed within 30 days.</p>
{% endblock %}
