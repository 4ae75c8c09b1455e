{% load client_page %}
<div class="outcome">
  <span class="outcome-icon {{ decision.outcome }}">{% if decision.outcome == "approve" %}{% render_icon "badge-check" %}{% else %}{% render_icon "message-circle" %}{% endif %}</span>
  <p>
    <strong>{% t "outcome" decision.outcome name=decision.responderName %}</strong>
    <span class="muted">{% t "channel" decision.channel %} · {% format_timestamp decision.createdAt %}</span>
    {% if decision.recordedByName %}<span class="badge info">{% t "decisions.recorded_by" name=decision.recordedByName %}</span>{% endif %}
  </p>
</div>
{% if decision.comment %}<blockquote class="user-text">{{ decision.comment }}</blockquote>{% endif %}
