{% load client_page %}
{% if item.itemType == "extra_work" %}
  {% with text=item.content.description|remove_prefix:item.itemTitle %}{% if text %}<p class="user-text">{{ text }}</p>{% endif %}{% endwith %}
{% elif item.content.description or item.content.note %}
  <p class="user-text">{% firstof item.content.description item.content.note %}</p>
{% endif %}
