{% load client_page %}
<input id="photo-input" type="file" accept="image/*" multiple hidden>
<div id="uploads" class="uploads"></div>
<template id="upload-row">
  <div class="upload">
    <div>
      <strong data-file-name></strong>
      <progress value="0" aria-label="{% t 'photos.progress' %}"></progress>
      <p class="field-error" role="alert"></p>
    </div>
    <button class="text-button" data-retry hidden>{% t "photos.retry" %}</button>
    <button class="icon-button" data-dismiss aria-label="{% t 'photos.remove' %}" hidden>{% render_icon "x" %}</button>
  </div>
</template>
