.card {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 12px;
  border-radius: 16px;
  background: var(--card);
  list-style: none;
}

.card > .text-button {
  align-self: start;
  margin: -6px 0 -8px;
}

.card > .button-row {
  margin-top: auto;
}

.card-heading,
.card-footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.card-heading > .icon-button {
  align-self: start;
  margin: -4px -6px -4px 0;
  color: var(--accent-text);
}

.card-footer {
  margin: -8px 0;
}

.facts strong {
  color: var(--text);
  font-size: 0.9375rem;
}

.facts,
.stage .muted {
  overflow: hidden;
}

.area:not(:empty) {
  margin-right: 0.6em;
}

.date-range {
  position: relative;
  display: inline-block;
}

/* The separator is outside the box, so it is clipped when the dates start a line. */
.date-range:not(:empty)::before {
  position: absolute;
  right: calc(100% + 0.3em);
  content: '·';
}

.prominent .facts {
  font-size: 1em;
}

.prominent .facts strong {
  font-size: 1.75rem;
  font-weight: 900;
}

.rows {
  gap: 0;
  padding: 0;
  overflow: hidden;
}

.rows > * {
  display: flex;
  gap: 12px;
  padding: 12px;
}

.rows > * + * {
  border-top: 1px solid var(--raised);
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 9px;
  border-radius: 12px;
  background: var(--raised);
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 700;
}

.badge .icon {
  width: 0.875rem;
  height: 0.875rem;
}

.badge:is(.success, .approved, .signed_off),
.outcome-icon.approve {
  background: var(--success-tint);
  color: var(--success);
}

.badge:is(.sent, .awaiting_signoff, .change_requested),
.outcome-icon.change {
  background: var(--warning-tint);
  color: var(--warning);
}

.badge:is(.info, .in_progress) {
  background: var(--info-tint);
  color: var(--info);
}

.outcome {
  display: flex;
  flex-direction: row;
  align-items: center;
  gap: 12px;
}

.outcome p {
  display: grid;
  justify-items: start;
  gap: 1px;
}

.outcome-icon {
  display: grid;
  flex: none;
  align-self: start;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
}

blockquote {
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--background);
}

.photos {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 4px;
}

.photos:empty,
.photos > a:nth-child(n + 7) {
  display: none;
}

.photos > * {
  position: relative;
  aspect-ratio: 4/3;
  overflow: hidden;
  border-radius: 10px;
  background: var(--raised);
}

.photos:has(> :nth-child(2):last-child, > :nth-child(4):last-child) {
  grid-template-columns: 1fr 1fr;
}

.photos > :only-child {
  grid-column: 1/-1;
  aspect-ratio: 13/5;
}

:is(.visit, .prominent) .photos > :only-child {
  aspect-ratio: 16/9;
}

.photos img,
.drawing-preview img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.photo-label {
  position: absolute;
  bottom: 4px;
  left: 4px;
  max-width: calc(100% - 8px);
  padding: 1px 7px;
  overflow: hidden;
  border-radius: 8px;
  background: #111;
  color: #fff;
  font-size: 0.75rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.photo-overflow {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #111a;
  color: #fff;
  font-size: 1.25rem;
  font-weight: 800;
}

.photo-placeholder {
  display: grid;
  place-items: center;
  padding: 4px;
  color: var(--muted);
  font-size: 0.75rem;
  text-align: center;
}

.snapshot {
  position: relative;
  margin: -8px 0;
}

.snapshot > a {
  position: absolute;
  top: 0;
  right: 0;
  gap: 0;
}

.snapshot summary {
  max-width: 70%;
  gap: 2px;
  list-style: none;
}

.snapshot summary::-webkit-details-marker {
  display: none;
}

.snapshot [open] summary .icon {
  transform: rotate(180deg);
}

.snapshot .stack {
  padding-bottom: 10px;
}

.footnote {
  margin: 10px 4px 0;
}
