{% load client_page %}
{% if not project.isReadOnly %}
<button class="{{ is_compact|yesno:'icon-button,text-button,text-button' }}" data-action="add-photo" data-item-type="{{ item_type }}" data-item-id="{{ record.id }}"{% if is_compact %} aria-label="{% t 'photos.add' %}" title="{% t 'photos.add' %}"{% endif %}>{% render_icon "camera" %}{% if not is_compact %}{% t "photos.add" %}{% endif %}</button>
{% endif %}
