{% load client_page %}
<div class="toolbar">
  <button class="icon-button" data-zoom="out" aria-label="{% t 'viewer.zoom_out' %}">{% render_icon "minus" %}</button>
  <button class="icon-button" data-zoom="fit" aria-label="{% t 'viewer.fit' %}">{% render_icon "scan" %}</button>
  <button class="icon-button" data-zoom="in" aria-label="{% t 'viewer.zoom_in' %}">{% render_icon "plus" %}</button>
</div>
