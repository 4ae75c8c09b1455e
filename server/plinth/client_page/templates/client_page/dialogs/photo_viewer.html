{% load client_page %}
<dialog id="photo-viewer" class="photo-viewer" aria-label="{% t 'photos.title' %}">
  <div class="viewer-controls">
    <button class="icon-button" data-action="close-dialog" aria-label="{% t 'page.close' %}">{% render_icon "x" %}</button>
    <span data-caption></span>
  </div>
  <div class="viewport"><div class="canvas"></div></div>
  <div class="viewer-controls">
    {% include "client_page/parts/page_buttons.html" %}
    {% include "client_page/parts/zoom_buttons.html" %}
  </div>
</dialog>
