{% load client_page %}
<div class="button-row" data-item-type="{{ item.itemType }}" data-item-id="{{ item.id }}" data-item-version="{{ item.itemVersion }}">
  <button class="button" data-action="request-change">{% t "decision.request_change" %}</button>
  <button class="button primary" data-action="approve">{% render_icon "check" %}{% t "decision.approve" %}</button>
</div>
