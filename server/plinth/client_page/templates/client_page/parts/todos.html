{% load client_page %}
<section>
  <h2>{% t "todos.title" %}</h2>
  <div class="card rows">
    {% for todo in todos %}
    <label class="todo">
      <input type="checkbox" autocomplete="off" data-todo-id="{{ todo.id }}"{% if todo.done %} checked{% endif %}{% if project.isReadOnly %} disabled{% endif %}>
      <span><span class="todo-text">{{ todo.text }}</span><span class="muted">{{ todo.stageTitle }}</span></span>
    </label>
    {% endfor %}
  </div>
</section>
