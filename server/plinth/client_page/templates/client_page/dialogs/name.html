{% load client_page %}
<dialog id="name-dialog" class="sheet" aria-labelledby="name-title">
  <form novalidate>
    <h2 id="name-title">{% t "name.title" %}</h2>
    <p class="muted">{% t "name.detail" studio=studio.name %}</p>
    {% include "client_page/dialogs/name_field.html" %}
    {% include "client_page/dialogs/footer.html" with submit_key="name.save" %}
  </form>
</dialog>
