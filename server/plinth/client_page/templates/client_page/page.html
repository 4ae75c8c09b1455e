{% extends "client_page/document.html" %}
{% load client_page static %}
{% block head %}
  <title>{{ project.name }} · {{ studio.name }}</title>
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="{{ studio.name }}">
  <meta property="og:title" content="{% block preview_title %}{{ project.name }} · {{ studio.name }}{% endblock %}">
  <meta property="og:description" content="{% t 'page.description' studio=studio.name project=project.name %}">
  <script type="module" src="{% static 'client_page/page.js' %}" fetchpriority="low"></script>
{% endblock %}
{% block body %}
<body data-link-path="{{ link_path }}" data-max-photo-bytes="{{ limits.photo_bytes }}">
  {% include "client_page/parts/icons.html" %}
  <header class="masthead">
    <a class="studio" href="{{ link_path }}">
      {% if studio.logoUrl %}<img class="logo" src="{{ studio.logoUrl }}" alt="" height="40" fetchpriority="low">
      {% else %}<span class="monogram" aria-hidden="true" data-initials="{{ studio.name|get_initials }}"></span>{% endif %}
      {{ studio.name }}
    </a>
    {% if language == "hi" %}<a class="text-button" lang="en" href="?{% if item_reference %}item={{ item_reference|urlencode }}&amp;{% endif %}lang=en">English</a>
    {% else %}<a class="text-button" lang="hi" href="?{% if item_reference %}item={{ item_reference|urlencode }}&amp;{% endif %}lang=hi">हिन्दी</a>{% endif %}
  </header>
  <main tabindex="-1">
    <noscript><p class="notice">{% render_icon "info" %}{% t "page.needs_script" %}</p></noscript>
    {% if project.isReadOnly %}<p class="notice">{% render_icon "lock" %}{% t "page.read_only" studio=studio.name %}</p>{% endif %}
    {% block content %}{% endblock %}
  </main>
  {% include "client_page/dialogs/photo_viewer.html" %}
  {% if not project.isReadOnly %}
    {% include "client_page/dialogs/decisions.html" %}
    {% include "client_page/dialogs/name.html" %}
    {% include "client_page/dialogs/uploads.html" %}
  {% endif %}
  <p id="toast" class="toast" role="status"></p>
  {{ script_messages|json_script:"messages" }}
</body>
{% endblock %}
