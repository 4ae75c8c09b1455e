{% load client_page %}
{% if item.itemType == "extra_work" %}
<p class="facts" data-summary><strong>{% format_money item.content.cost item.content.currency %}</strong> · {% if item.content.days %}{% t "item.added_days" count=item.content.days %}{% else %}{% t "item.no_added_days" %}{% endif %}</p>
{% elif item.itemType == "stage" %}
<p class="facts" data-summary>{% render_stage_facts item.content %}</p>
{% elif item.content.location %}
<p class="facts" data-summary>{{ item.content.location }}</p>
{% endif %}
