{% load client_page %}
<article class="card" data-item>
  {% if item.previewUrl %}
  <a class="drawing-preview" href="?item=revision:{{ item.id }}"><img src="{{ item.previewUrl }}" alt="{% t 'drawing.open' title=item.content.title %}" loading="lazy" fetchpriority="low"></a>
  {% endif %}
  {% include "client_page/parts/photos.html" with record=item %}
  <div class="card-heading">
    <div>
      <h3 data-summary><a href="?item={{ item.itemType }}:{{ item.id }}">{% include "client_page/parts/item_title.html" %}</a></h3>
      {% include "client_page/parts/item_facts.html" %}
      {% if item.previewUrl and not project.isReadOnly %}<p class="muted">{% t "drawing.open_hint" %}</p>{% endif %}
    </div>
    {% if not project.isReadOnly %}<button class="icon-button" data-action="add-photo" data-item-type="{{ item.itemType }}" data-item-id="{{ item.id }}" aria-label="{% t 'photos.add' %}" title="{% t 'photos.add' %}">{% render_icon "camera" %}</button>{% endif %}
  </div>
  {% include "client_page/parts/item_text.html" %}
  {% if not project.isReadOnly %}{% include "client_page/parts/decision_buttons.html" %}{% endif %}
</article>
