:root {
  color-scheme: only light;
  --background: #f2f2f2;
  --card: #fff;
  --raised: #e9e9e9;
  --border: #dcdcdc;
  --text: #111;
  --muted: #5c5c5c;
  --accent: #f60;
  --accent-text: #a03d00;
  --success: #146c36;
  --success-tint: #e3f3e8;
  --warning: #8a5200;
  --warning-tint: #fcefd9;
  --danger: #b91c1c;
  --danger-tint: #fdeaea;
  --info: #1d4ed8;
  --info-tint: #e6edfd;
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
  -webkit-tap-highlight-color: transparent;
}

[hidden] {
  display: none !important;
}

body {
  max-width: 70rem;
  margin: 0 auto;
  padding: 0 16px 48px;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 -apple-system,
    BlinkMacSystemFont,
    Roboto,
    system-ui,
    'Noto Sans Devanagari',
    sans-serif;
  overflow-wrap: anywhere;
}

:lang(hi) {
  line-height: 1.6;
}

h1 {
  font-size: 1.5rem;
  font-weight: 900;
  line-height: 1.3;
}

h2 {
  margin: 24px 0 10px;
  font-size: 1.0625rem;
  font-weight: 800;
}

h3 {
  font-size: 1em;
  font-weight: 700;
}

a {
  color: inherit;
  text-decoration: none;
}

h3 a:hover {
  text-decoration: underline;
}

button,
input,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

img {
  display: block;
}

:focus-visible,
label:has(.visually-hidden:focus-visible) {
  outline: 3px solid var(--info);
  outline-offset: 2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  opacity: 0;
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.muted,
.facts {
  color: var(--muted);
  font-size: 0.8125rem;
}

.user-text {
  white-space: pre-wrap;
}

.stack {
  display: grid;
  gap: 10px;
}

.masthead {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 0;
}

.masthead .text-button {
  flex: none;
  justify-content: flex-end;
  font-size: 1em;
}

.studio {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  font-weight: 700;
}

.logo {
  flex: none;
  max-width: 120px;
  border-radius: 10px;
  object-fit: contain;
  background: var(--card);
}

.monogram {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: 12px;
  background: var(--text);
  color: #fff;
  font-weight: 800;
}

.monogram::before {
  content: attr(data-initials);
}

.button,
.text-button,
.icon-button,
.round-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 44px;
  min-height: 44px;
  font-weight: 700;
  cursor: pointer;
  touch-action: manipulation;
}

.button {
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
  text-align: center;
}

.button.primary {
  border-color: var(--accent);
  background: var(--accent);
}

.text-button {
  color: var(--accent-text);
  font-size: 0.875rem;
}

.icon-button,
.round-button {
  flex: none;
  border-radius: 50%;
}

.round-button {
  background: var(--card);
}

@media (hover: hover) {
  .button:hover,
  .round-button:hover {
    filter: brightness(0.96);
  }
  .icon-button:hover {
    background: #8882;
  }
}

:is(a, button, summary, label.text-button):active {
  opacity: 0.7;
}

button:disabled,
[aria-busy='true'] {
  opacity: 0.45;
  cursor: default;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.button-row > * {
  flex: 1 1 8rem;
}

.notice {
  display: flex;
  gap: 10px;
  margin-bottom: 12px;
  padding: 12px;
  border-radius: 16px;
  background: var(--info-tint);
}

.notice.warning {
  background: var(--warning-tint);
}

.notice-body {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  justify-content: space-between;
  align-items: center;
  gap: 8px 12px;
}

.notice:has(.button) {
  align-items: center;
}

.house {
  width: 160px;
}

.unavailable {
  display: grid;
  align-content: center;
  justify-items: center;
  gap: 8px;
  min-height: 88vh;
  text-align: center;
}

.unavailable h1 {
  margin-top: 16px;
}

.unavailable .muted {
  font-size: 1em;
}
