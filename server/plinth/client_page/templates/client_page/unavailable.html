{% extends "client_page/document.html" %}
{% load client_page %}
{% block head %}<title>{% t "unavailable.title" %}</title>{% endblock %}
{% block body %}
<body>
  <main class="unavailable">
    {% include "client_page/parts/house.html" %}
    <h1>{% t "unavailable.title" %}</h1>
    <p class="muted">{% t "unavailable.advice" %}</p>
    {% with language="hi" %}
    <section lang="hi">
      <h2>{% t "unavailable.title" %}</h2>
      <p class="muted">{% t "unavailable.advice" %}</p>
    </section>
    {% endwith %}
  </main>
</body>
{% endblock %}
