{% load client_page %}
<div class="toolbar" data-pager>
  <button class="icon-button" data-step="-1" aria-label="{% t 'viewer.previous' %}">{% render_icon "chevron-left" %}</button>
  <span data-position aria-live="polite"></span>
  <button class="icon-button" data-step="1" aria-label="{% t 'viewer.next' %}">{% render_icon "chevron-right" %}</button>
</div>
