html:has(dialog[open]) {
  overflow: hidden;
}

.sheet {
  width: 100%;
  max-width: none;
  max-height: 92%;
  margin: auto 0 0;
  padding: 0;
  border: 0;
  border-radius: 24px 24px 0 0;
  color: inherit;
  box-shadow: 0 0 32px #0003;
  overscroll-behavior: contain;
}

.sheet::backdrop {
  background: #1119;
}

.sheet.beside-drawing::backdrop {
  background: #1111;
}

.sheet form {
  display: grid;
  gap: 12px;
  padding: 20px 16px max(16px, env(safe-area-inset-bottom));
}

.sheet h2 {
  margin: 0;
  font-size: 1.375rem;
  font-weight: 900;
}

.sheet .button {
  min-height: 50px;
}

.summary {
  padding: 12px;
  border-radius: 14px;
  background: var(--background);
}

.summary > :first-child {
  font-weight: 700;
}

.field {
  display: grid;
  gap: 6px;
}

.field > span {
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 700;
  text-transform: uppercase;
}

.field > span:lang(en) {
  letter-spacing: 0.04em;
}

.field input,
.field textarea {
  width: 100%;
  padding: 12px;
  border: 1px solid #8c8c8c;
  border-radius: 14px;
  background: var(--card);
  font-size: 1rem;
  resize: vertical;
}

.field :focus-visible {
  border-color: var(--text);
  outline: 1px solid var(--text);
  outline-offset: 0;
}

.field [aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
}

.known-name,
.attachment {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin: -8px 0;
}

.known-name .text-button {
  justify-content: flex-end;
}

.form-error {
  display: grid;
  gap: 10px;
  padding: 12px;
  border-radius: 14px;
  background: var(--danger-tint);
}

.form-error > strong {
  color: var(--danger);
}

.conflict .form-error {
  background: var(--warning-tint);
}

.conflict .form-error > strong {
  color: var(--text);
  font-size: 1.0625rem;
}

.conflict .form-error :is(blockquote, .outcome-icon) {
  background: var(--card);
}

.conflict h2,
.conflict form > .muted,
.conflict [type='submit'],
.form-error:empty {
  display: none;
}

progress {
  display: block;
  width: 100%;
  accent-color: var(--accent);
}

.uploads,
.toast {
  position: fixed;
  right: 16px;
  left: 16px;
  z-index: 3;
  max-width: 28rem;
  margin: auto;
  border-radius: 16px;
  box-shadow: 0 4px 24px #0004;
}

.uploads {
  bottom: 84px;
  max-height: 40vh;
  overflow: auto;
  background: var(--card);
}

.upload {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 10px 12px;
}

.upload > div {
  flex: 1;
}

.upload .text-button {
  flex: none;
}

.toast {
  top: 10px;
  padding: 14px 16px;
  background: var(--text);
  color: #fff;
  font-weight: 600;
  pointer-events: none;
}

.toast:empty {
  padding: 0;
  box-shadow: none;
}

@media (min-width: 600px) {
  .sheet {
    max-width: 28rem;
    margin: auto;
    border-radius: 24px;
  }

  .sheet form {
    padding: 24px;
  }
}

@media (min-width: 900px) {
  .sheet.beside-drawing {
    max-width: 23rem;
    margin-right: max(24px, 50vw - 34rem);
  }

  .drawing-layout:has(.beside-drawing[open]) > :is(.item-details, .action-bar) {
    visibility: hidden;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .sheet[open] {
    animation: slide-in 0.18s ease-out;
  }
}

@keyframes slide-in {
  from {
    transform: translateY(24px);
    opacity: 0;
  }
}
