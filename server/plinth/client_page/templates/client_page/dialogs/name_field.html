{% load client_page %}
<label class="field" data-name-field>
  <span>{% t "name.label" %}</span>
  <input name="responderName" autocomplete="name" maxlength="{{ limits.name_length }}" required>
</label>
<p class="known-name muted" data-known-name hidden><span></span><button type="button" class="text-button">{% t "name.change" %}</button></p>
