{% load client_page %}
<div class="progress" aria-hidden="true">{% for stage in stages %}<span{% if forloop.counter <= currentStage.number %} class="reached"{% endif %}></span>{% endfor %}</div>
<p class="muted">
  {% if currentStage.isComplete %}{% t "stages.complete" %}{% else %}
  {% for stage in stages %}{% if forloop.counter == currentStage.number %}
    {% t "stages.current" number=currentStage.number total=currentStage.stageCount title=stage.title %}{% if stage.endDate %}{% format_date stage.endDate as date %}, {% t "stages.until" date=date %}{% endif %}
  {% endif %}{% endfor %}
  {% endif %}
</p>
