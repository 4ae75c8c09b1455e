{% load client_page %}
<div class="status-row">
  {% if revisions|length > 1 %}
  <nav class="chips" aria-label="{% t 'drawing.revisions' %}">
    {% for revision in revisions %}<a href="?item=revision:{{ revision.id }}"{% if revision.id == item.id %} aria-current="page"{% endif %}>{% t "drawing.short_revision" label=revision.label %}</a>{% endfor %}
  </nav>
  {% endif %}
  {% if item.approvalStatus != "draft" %}<span class="badge {{ item.approvalStatus }}">{% t "approval_status" item.approvalStatus %}</span>{% endif %}
</div>
{% if item.approvalStatus == "superseded" %}
<div class="notice warning">
  {% render_icon "triangle-alert" %}
  <div class="notice-body"><strong>{% t "script.newer_version_exists" %}</strong>{% include "client_page/parts/newer_revision.html" %}</div>
</div>
{% endif %}
{% if item.content.note %}<p class="user-text revision-note">{{ item.content.note }}</p>{% endif %}
{# The script shows this in the dialog of a write that got a 409. #}
<template id="conflict-help">
  {% if item.approvalStatus == "superseded" %}{% include "client_page/parts/newer_revision.html" %}
  {% elif item.approvalStatus == "draft" %}<p>{% t "item.withdrawn" studio=studio.name %}</p>
  {% elif item.approvalStatus == "sent" %}<a class="button primary" href="?item={{ item.itemType }}:{{ item.id }}">{% t "item.open_latest" %}</a>
  {% elif decisions %}{% include "client_page/parts/decision_outcome.html" with decision=decisions.0 %}{% endif %}
</template>
