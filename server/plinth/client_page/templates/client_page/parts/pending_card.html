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
    {% include "client_page/parts/add_photo.html" with record=item item_type=item.itemType is_compact=True %}
  </div>
  {% include "client_page/parts/item_text.html" %}
  {% if not project.isReadOnly %}{% include "client_page/parts/decision_buttons.html" %}{% endif %}
</article>
