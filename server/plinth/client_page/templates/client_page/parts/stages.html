{% load client_page %}
{# A project can have many stages, so a row avoids includes and repeated translations. #}
{% t "photos.add" as add_photo_label %}{% render_icon "camera" as camera_icon %}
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
            <p class="muted">{% render_stage_facts stage %}</p>
            <span class="badge {{ stage.status }}">{% t "stage_status" stage.status %}</span>
          </div>
          {% if not project.isReadOnly %}<button class="icon-button" data-action="add-photo" data-item-type="stage" data-item-id="{{ stage.id }}" aria-label="{{ add_photo_label }}" title="{{ add_photo_label }}">{{ camera_icon }}</button>{% endif %}
        </div>
        {% if stage.photos %}{% include "client_page/parts/photos.html" with record=stage %}{% else %}<div class="photos" data-region="photos-{{ stage.id }}"></div>{% endif %}
      </div>
    </li>
    {% endfor %}
  </ol>
</section>
