{% load client_page %}
{% with latest=revisions.0 %}
{% if latest.approvalStatus == "superseded" %}<p>{% t "drawing.newer_not_sent" studio=studio.name %}</p>
{% else %}<a class="button primary" href="?item=revision:{{ latest.id }}">{% t "drawing.open_revision" label=latest.label %}</a>{% endif %}
{% endwith %}
