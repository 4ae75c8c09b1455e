.cover {
  width: 100%;
  aspect-ratio: 12/5;
  margin-bottom: 14px;
  border-radius: 16px;
  background: var(--border);
  object-fit: cover;
}

.progress {
  display: flex;
  gap: 4px;
  margin: 10px 0 6px;
  overflow: hidden;
}

.progress span {
  flex: 1;
  height: 5px;
  border-radius: 3px;
  background: var(--border);
}

.progress .reached {
  background: var(--accent);
}

.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(19rem, 100%), 1fr));
  gap: 10px;
}

.drawing-preview {
  position: relative;
  aspect-ratio: 13/5;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 10px;
}

.all-clear {
  margin-top: 20px;
}

.timeline {
  gap: 0;
}

.timeline li {
  position: relative;
  display: flex;
  gap: 12px;
}

.timeline li:not(:last-child) {
  padding-bottom: 16px;
}

.timeline li:not(:last-child)::before {
  position: absolute;
  top: 2rem;
  bottom: 4px;
  left: calc(0.875rem - 1px);
  width: 2px;
  background: var(--border);
  content: '';
}

.timeline li.signed_off::before {
  background: var(--accent);
}

.marker {
  display: grid;
  flex: none;
  place-items: center;
  width: 1.75rem;
  height: 1.75rem;
  border: 2px solid var(--accent);
  border-radius: 50%;
  font-size: 0.8125rem;
  font-weight: 800;
  line-height: 1;
}

.marker .icon {
  width: 1rem;
  stroke-width: 3;
}

.signed_off .marker {
  background: var(--accent);
}

.planned .marker {
  border-color: var(--border);
  color: var(--muted);
}

.stage {
  display: grid;
  flex: 1;
  gap: 8px;
  padding-top: 3px;
}

.stage .badge {
  margin-top: 4px;
}

.todo {
  align-items: center;
  cursor: pointer;
}

.todo input {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  margin: 2px;
  accent-color: var(--success);
}

.todo > span {
  display: grid;
}

.todo-text {
  font-weight: 600;
}

.todo :checked + span .todo-text {
  color: var(--muted);
  text-decoration: line-through;
}

.more {
  display: flex;
  margin-top: 10px;
}

.empty {
  align-items: center;
  gap: 4px;
  padding: 28px 20px;
  text-align: center;
}

.empty h3 {
  margin-top: 10px;
}

@media (min-width: 768px) {
  body {
    padding-inline: 24px;
  }

  .masthead {
    padding: 20px 0;
  }

  h1 {
    font-size: 1.75rem;
  }

  h2 {
    margin-top: 32px;
    font-size: 1.25rem;
  }

  .cover {
    aspect-ratio: 7/2;
    margin-bottom: 20px;
  }

  .card:not(.rows, .empty) {
    padding: 16px;
  }

  .card-grid,
  .main-column [data-list] {
    gap: 16px;
  }

  .card-grid .facts strong {
    font-size: 1.75rem;
    font-weight: 900;
  }

  .columns {
    display: flex;
    gap: 24px;
  }

  .side-column {
    flex: 2;
  }

  .main-column {
    flex: 3;
  }

  .main-column:only-child .photos {
    max-width: 42rem;
  }
}
