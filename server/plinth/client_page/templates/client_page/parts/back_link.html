{% load client_page %}
<a class="round-button" href="{{ link_path }}" aria-label="{% t 'page.back' %}">{% render_icon "chevron-left" %}</a>
