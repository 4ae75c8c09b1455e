{% extends "client_page/page.html" %}
{% load client_page %}
{% block preview_title %}{% include "client_page/parts/item_title.html" %} · {{ project.name }}{% endblock %}
{% block content %}
<div class="{{ pages|yesno:'drawing-layout,narrow' }}" data-item>
  <div class="title-bar" data-region="title">
    {% include "client_page/parts/back_link.html" %}
    <div>
      <h1 data-summary>{% include "client_page/parts/item_title.html" %}</h1>
      <p class="muted">{{ project.name }}{% if item.sentAt %} · {% format_timestamp_date item.sentAt as date %}{% t "item.sent" date=date %}{% endif %}</p>
    </div>
  </div>
  <div class="item-status" data-region="status">{% include "client_page/parts/item_status.html" %}</div>
  {% if pages %}{% include "client_page/parts/drawing_viewer.html" %}{% endif %}
  <div class="item-details">
    {% if pages %}{% include "client_page/parts/pin_comments.html" %}{% endif %}
    <div data-region="details">
      {% if item.photos or not pages or not project.isReadOnly and item.approvalStatus != "superseded" %}
      {% if pages %}<h2>{% t "photos.title" %}</h2>{% endif %}
      <div class="card prominent">
        {% include "client_page/parts/item_facts.html" %}
        {% if not pages %}{% include "client_page/parts/item_text.html" %}{% endif %}
        {% include "client_page/parts/photos.html" with record=item %}
        {% if item.approvalStatus != "superseded" %}{% include "client_page/parts/add_photo.html" with record=item item_type=item.itemType %}{% endif %}
      </div>
      {% endif %}
    </div>
    <section data-region="history">{% if decisions %}{% include "client_page/parts/decisions.html" with is_item_page=True %}{% endif %}</section>
  </div>
  <div class="action-bar" data-region="actions">{% if item.approvalStatus == "sent" and not project.isReadOnly %}{% include "client_page/parts/decision_buttons.html" %}{% endif %}</div>
</div>
{% endblock %}
