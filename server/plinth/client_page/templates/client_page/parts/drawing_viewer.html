{% load client_page static %}
<div id="drawing" class="drawing" data-revision-id="{{ item.id }}">
  <div class="viewport" tabindex="0" role="application" aria-label="{% t 'drawing.viewer' %}" aria-describedby="keyboard-hint">
    <div class="canvas">
      <img data-preview src="{{ pages.0.previewUrl }}" alt="{{ item.itemTitle }}" draggable="false" fetchpriority="high">
      <img data-zoom-image alt="" draggable="false" hidden>
      <div data-pins></div>
      <span class="pin new-pin" hidden>{% render_icon "plus" %}</span>
      <span class="crosshair"></span>
    </div>
    <p id="keyboard-hint" class="keyboard-hint">{% t "drawing.keyboard_hint" %}</p>
  </div>
  <div class="viewer-controls">
    {% include "client_page/parts/page_buttons.html" %}
    {% include "client_page/parts/zoom_buttons.html" %}
  </div>
  {{ pages|json_script:"pages" }}
  <script type="module" src="{% static 'client_page/drawing-viewer.js' %}"></script>
</div>
{% if item.approvalStatus != "superseded" and not project.isReadOnly %}{% include "client_page/dialogs/pin.html" %}{% endif %}
