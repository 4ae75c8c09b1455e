{% load client_page %}
{% if stage.area %}{{ stage.area }}{% if stage.startDate or stage.endDate %} ·{% endif %}{% endif %}
<span class="date-range">
  {% if stage.startDate and stage.endDate %}{% format_date_range stage.startDate stage.endDate %}
  {% elif stage.startDate %}{% format_date stage.startDate as date %}{% t "stages.from" date=date %}
  {% elif stage.endDate %}{% format_date stage.endDate as date %}{% t "stages.until" date=date %}{% endif %}
</span>
