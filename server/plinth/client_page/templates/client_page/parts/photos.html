{% load client_page %}
<div class="photos"{% if not is_snapshot %} data-region="photos-{{ record.id }}"{% endif %}>{% for photo in record.photos %}
  {% if photo.status == "ready" %}
  <a href="{{ photo.url }}" data-action="open-photo">
    <img src="{% if record.photos|length == 1 %}{{ photo.mediumUrl }}{% else %}{{ photo.thumbnailUrl }}{% endif %}" alt="{% t 'photos.position' number=forloop.counter total=record.photos|length %}" loading="lazy" fetchpriority="low">
    {% if photo.clientName %}<span class="photo-label">{% t "photos.from_client" name=photo.clientName %}</span>{% endif %}
    {% if forloop.counter == 6 and not forloop.last %}<span class="photo-overflow">+{{ forloop.revcounter0 }}</span>{% endif %}
  </a>
  {% else %}
  <p class="photo-placeholder" data-status="{{ photo.status }}">{% t "photo_status" photo.status %}</p>
  {% endif %}
{% endfor %}</div>
