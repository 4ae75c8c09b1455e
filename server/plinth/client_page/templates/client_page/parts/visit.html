{% load client_page %}
<article class="card visit" id="visit-{{ visit.id }}">
  <div class="card-heading">
    <h3>{% format_date visit.date with_weekday=True %}</h3>
    {% if visit.verified %}<span class="badge success">{% render_icon "badge-check" %}{% t "visits.verified" %}</span>{% endif %}
  </div>
  {% if visit.note %}<p class="user-text">{{ visit.note }}</p>{% endif %}
  {% include "client_page/parts/photos.html" with record=visit %}
  <div class="card-footer">
    <span class="muted">{{ visit.authorName }}</span>
    {% include "client_page/parts/add_photo.html" with record=visit item_type="visit" %}
  </div>
</article>
