{% load client_page %}
<dialog id="approve-dialog" class="sheet" aria-labelledby="approve-title">
  <form novalidate>
    <h2 id="approve-title" tabindex="-1" autofocus>{% t "decision.confirm_title" %}</h2>
    <div class="summary"></div>
    <p class="muted">{% t "decision.confirm_detail" studio=studio.name %}</p>
    {% include "client_page/dialogs/name_field.html" %}
    {% include "client_page/dialogs/footer.html" with submit_key="decision.confirm" %}
  </form>
</dialog>
<dialog id="change-dialog" class="sheet" aria-labelledby="change-title">
  <form novalidate>
    <h2 id="change-title">{% t "decision.change_title" %}</h2>
    <div class="summary"></div>
    <label class="field">
      <span>{% t "decision.change_label" %}</span>
      <textarea name="comment" rows="4" maxlength="{{ limits.text_length }}" required></textarea>
    </label>
    {% include "client_page/dialogs/name_field.html" %}
    {% include "client_page/dialogs/footer.html" with submit_key="decision.send" %}
  </form>
</dialog>
