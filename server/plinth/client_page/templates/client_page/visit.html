{% extends "client_page/page.html" %}
{% load client_page %}
{% block content %}
<div class="narrow">
  <div class="title-bar">
    {% include "client_page/parts/back_link.html" %}
    <h1>{{ project.name }}</h1>
  </div>
  <h2>{% t "visits.single" %}</h2>
  {% include "client_page/parts/visit.html" %}
</div>
{% endblock %}
