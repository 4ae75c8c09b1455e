{% load client_page %}
<section data-region="stages">
  <h2>{% t "stages.title" %}</h2>
  <ol class="card timeline">
    {% for stage in stages %}
    <li class="{{ stage.status }}">
      <span class="marker" aria-hidden="true">{% if stage.status == "signed_off" %}{% render_icon "check" %}{% else %}{{ forloop.counter }}{% endif %}</span>
      <div class="stage">
        <div class="card-heading">
          <div>
            <h3>{{ stage.title }}</h3>
            <p class="muted">{% include "client_page/parts/stage_facts.html" %}</p>
            <span class="badge {{ stage.status }}">{% t "stage_status" stage.status %}</span>
          </div>
          {% include "client_page/parts/add_photo.html" with record=stage item_type="stage" is_compact=True %}
        </div>
        {% include "client_page/parts/photos.html" with record=stage %}
      </div>
    </li>
    {% endfor %}
  </ol>
</section>
