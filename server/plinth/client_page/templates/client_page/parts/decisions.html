{% load client_page %}
<h2>{% t "decisions.title" %}</h2>
<div class="stack" data-list>
  {% for decision in decisions %}
  <article class="card" id="decision-{{ decision.id }}">
    <div>
      <h3>{% include "client_page/parts/item_title.html" with item=decision %}</h3>
      {% include "client_page/parts/item_facts.html" with item=decision %}
    </div>
    {% include "client_page/parts/decision_outcome.html" %}
    <div class="snapshot">
      <details>
        <summary class="text-button">{% t "decisions.snapshot" %}{% render_icon "chevron-down" %}</summary>
        <div class="stack">
          {% include "client_page/parts/item_text.html" with item=decision %}
          {% include "client_page/parts/photos.html" with record=decision is_snapshot=True %}
          <p class="muted">
            {% if decision.itemType == "revision" %}
            {{ decision.content.fileName }} · {% t "drawing.page_count" count=decision.content.pageCount %}<br>SHA-256 {{ decision.content.fileSha256 }}
            {% else %}{% t "decisions.version" number=decision.itemVersion %}{% endif %}
          </p>
        </div>
      </details>
      {% if not is_item_page %}<a class="text-button" href="?item={{ decision.itemType }}:{{ decision.itemId }}">{% t "decisions.open" %}{% render_icon "chevron-right" %}</a>{% endif %}
    </div>
  </article>
  {% endfor %}
</div>
{% if nextDecisionPage %}<a class="button more" data-action="show-more" href="?decisionPage={{ nextDecisionPage }}#decisions">{% t "decisions.more" %}</a>{% endif %}
<p class="muted footnote">{% t "decisions.self_declared" %}</p>
