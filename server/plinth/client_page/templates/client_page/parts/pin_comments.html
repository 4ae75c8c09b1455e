{% load client_page %}
<section data-region="comments">
  <h2>{% t "drawing.comments" %}</h2>
  {% if item.approvalStatus != "superseded" and not project.isReadOnly %}<p class="muted hint">{% t "drawing.tap_hint" %}</p>
  {% elif not pinComments %}<p class="muted hint">{% t "drawing.no_comments" %}</p>{% endif %}
  {% if pinComments %}
  <ol class="card rows">
    {% for comment in pinComments %}
    <li class="comment" tabindex="-1" data-number="{{ comment.number }}" data-page-index="{{ comment.pageIndex }}" data-x="{{ comment.x }}" data-y="{{ comment.y }}">
      <button class="pin" aria-label="{% t 'drawing.comment_number' number=comment.number %}">{{ comment.number }}</button>
      <div class="stack">
        <div>
          <p class="user-text"><strong>{{ comment.text }}</strong></p>
          <p class="muted">{{ comment.author }} · {% format_timestamp comment.createdAt %}{% if pages|length > 1 %} · {% t "drawing.page" number=comment.pageIndex|add:1 %}{% endif %}</p>
        </div>
        {% include "client_page/parts/photos.html" with record=comment %}
        {% if comment.answer %}<blockquote><span class="muted">{% t "drawing.answer" studio=studio.name %}</span><p class="user-text">{{ comment.answer }}</p></blockquote>{% endif %}
      </div>
    </li>
    {% endfor %}
  </ol>
  {% endif %}
</section>
