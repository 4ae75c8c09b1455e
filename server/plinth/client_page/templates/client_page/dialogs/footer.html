{% load client_page %}
<div class="form-error" role="alert"></div>
<div class="button-row">
  <button type="button" class="button" data-action="close-dialog">{% t "page.close" %}</button>
  <button type="submit" class="button primary">{% t submit_key %}</button>
</div>
