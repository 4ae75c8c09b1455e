:root {
  --background: #f2f2f2;
  --card: #ffffff;
  --border: #dcdcdc;
  --text: #111111;
  --text-muted: #5c5c5c;
  --accent: #ff6600;
  --accent-text: #a03d00;
  --warning: #8a5200;
  --warning-background: #fff6e5;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 46rem;
  margin: 0 auto;
  padding: 16px 16px 56px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.55 system-ui,
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
h1 {
  margin-top: 36px;
  font-size: clamp(1.75rem, 6vw, 2.5rem);
  font-weight: 900;
  line-height: 1.3;
}
h2 {
  margin: 32px 0 10px;
  font-size: 1.375rem;
  font-weight: 900;
}
h3 {
  margin-bottom: 8px;
  font-size: 1.0625rem;
  font-weight: 800;
}
ul {
  display: grid;
  gap: 6px;
  padding-left: 1.1rem;
}
li::marker {
  color: var(--accent-text);
}
a {
  font-weight: 800;
  text-decoration: none;
}
a:active {
  opacity: 0.7;
}
a:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.375rem;
  font-weight: 900;
}
.lead {
  margin-top: 8px;
  color: var(--text-muted);
  font-size: 1.0625rem;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.language {
  padding: 10px 18px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--card);
  color: var(--accent-text);
}

.steps {
  padding-block: 2px;
  list-style: none;
  counter-reset: step;
}
.steps li {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 14px 0;
  counter-increment: step;
}
.steps li + li {
  border-top: 1px solid var(--border);
}

.steps li::before {
  content: counter(step);
  display: grid;
  flex: none;
  place-items: center;
  width: 2rem;
  height: 2rem;
  border-radius: 50%;
  background: var(--accent);
  font-weight: 900;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(18rem, 100%), 1fr));
  gap: 12px;
  margin: 14px 0 12px;
}

.notice {
  background: var(--warning-background);
}
.notice h3 {
  color: var(--warning);
}

.button {
  display: block;
  max-width: 24rem;
  margin-top: 16px;
  padding: 14px 20px;
  border-radius: 14px;
  background: var(--accent);
  color: var(--text);
  text-align: center;
}
