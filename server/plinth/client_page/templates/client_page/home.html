{% extends "client_page/page.html" %}
{% load client_page %}
{% block content %}
{% if item_reference %}
  <p class="notice warning">{% render_icon "clock" %}{% t "item.withdrawn" studio=studio.name %}</p>
  <template id="conflict-help"><p>{% t "item.withdrawn" studio=studio.name %}</p></template>
{% endif %}
{% if coverUrl %}
<picture>
  <source media="(min-width: 600px)" srcset="{{ largeCoverUrl }}">
  <img class="cover" src="{{ coverUrl }}" alt="{% t 'home.cover' %}" fetchpriority="high">
</picture>
{% endif %}
<h1>{{ project.name }}</h1>
<div data-region="progress">{% if currentStage %}{% include "client_page/parts/progress.html" %}{% endif %}</div>

<section data-region="pending">
  {% if pendingItems %}
    <h2>{% t "home.pending" count=pendingItems|length %}</h2>
    <div class="card-grid">
      {% for item in pendingItems %}{% include "client_page/parts/pending_card.html" %}{% endfor %}
    </div>
  {% elif not project.isReadOnly %}
    <div class="card outcome all-clear">
      <span class="outcome-icon approve">{% render_icon "badge-check" %}</span>
      <p><strong>{% t "home.nothing_pending" %}</strong><span class="muted">{% t "home.nothing_pending_detail" studio=studio.name %}</span></p>
    </div>
  {% endif %}
</section>

<div class="columns">
  {% if stages %}
  <div class="side-column">
    {% include "client_page/parts/stages.html" %}
    {% if todos %}{% include "client_page/parts/todos.html" %}{% endif %}
  </div>
  {% endif %}
  <div class="main-column">
    <section id="visits">
      <h2>{% t "visits.title" %}</h2>
      <div class="stack" data-list>
        {% for visit in visits %}{% include "client_page/parts/visit.html" %}
        {% empty %}
        <div class="card empty">
          {% include "client_page/parts/house.html" %}
          <h3>{% t "visits.empty" %}</h3>
          <p class="muted">{% t "visits.empty_detail" studio=studio.name %}</p>
        </div>
        {% endfor %}
      </div>
      {% if nextVisitPage %}<a class="button more" data-action="show-more" href="?visitPage={{ nextVisitPage }}#visits">{% t "visits.more" %}</a>{% endif %}
    </section>
    <section id="decisions" data-region="decisions">
      {% if decisions %}{% include "client_page/parts/decisions.html" %}{% endif %}
    </section>
  </div>
</div>
{% endblock %}
