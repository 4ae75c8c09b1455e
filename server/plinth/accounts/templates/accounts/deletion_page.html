{% load static %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Plinth</title>
    <link rel="icon" href="{% static 'accounts/mark.svg' %}" />
    <link rel="stylesheet" href="{% static 'accounts/deletion_page.css' %}" />
  </head>
  <body>
    <header>
      <span class="brand"><img src="{% static 'accounts/mark.svg' %}" alt="" width="40" height="40" />Plinth</span>
      {% block language_link %}{% endblock %}
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
