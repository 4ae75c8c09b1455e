{% load client_page %}
{% if not project.isReadOnly %}
<button class="text-button" data-action="add-photo" data-item-type="{{ item_type }}" data-item-id="{{ record.id }}">{% render_icon "camera" %}{% t "photos.add" %}</button>
{% endif %}
