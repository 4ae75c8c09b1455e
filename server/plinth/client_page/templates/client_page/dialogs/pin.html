{% load client_page %}
<dialog id="pin-dialog" class="sheet beside-drawing" aria-labelledby="pin-title">
  <form novalidate>
    <h2 id="pin-title">{% t "drawing.pin_title" %}</h2>
    <label class="field">
      <span>{% t "drawing.pin_label" %}</span>
      <textarea name="text" rows="3" maxlength="{{ limits.text_length }}" required></textarea>
    </label>
    <div class="attachment">
      <label class="text-button">{% render_icon "camera" %}<span data-file-name>{% t "script.attach_photo" %}</span><input class="visually-hidden" type="file" name="file" accept="image/*"></label>
      <button type="button" class="icon-button" data-remove-file aria-label="{% t 'photos.remove' %}" hidden>{% render_icon "x" %}</button>
    </div>
    <progress aria-label="{% t 'photos.progress' %}" hidden></progress>
    {% include "client_page/dialogs/name_field.html" %}
    {% include "client_page/dialogs/footer.html" with submit_key="drawing.pin_send" %}
  </form>
</dialog>
