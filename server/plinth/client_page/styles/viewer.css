.narrow {
  max-width: 42rem;
  margin: auto;
}

.title-bar {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 12px;
}

.title-bar h1 {
  font-size: 1.125rem;
  font-weight: 800;
}

.status-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin-bottom: 12px;
}

.revision-note {
  margin-bottom: 12px;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chips a {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 22px;
  background: var(--card);
  font-size: 0.8125rem;
  font-weight: 700;
}

.chips [aria-current] {
  background: var(--accent);
}

.item-details {
  padding-bottom: 3rem;
}

.action-bar {
  position: fixed;
  inset: auto 0 0;
  z-index: 2;
  padding: 12px 16px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--background);
}

.action-bar:empty {
  display: none;
}

.action-bar .button {
  min-height: 50px;
}

.drawing {
  margin: 0 -16px;
  overflow: hidden;
  background: var(--card);
}

.viewport {
  position: relative;
  z-index: 0;
  overflow: hidden;
  cursor: grab;
  touch-action: none;
  -webkit-user-select: none;
  user-select: none;
}

.drawing .viewport {
  height: min(100vw, 48vh);
  min-height: 220px;
  background: var(--border);
  cursor: crosshair;
  outline-offset: -3px;
}

.canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}

.canvas img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
  pointer-events: none;
}

.viewer-controls,
.toolbar {
  display: flex;
  align-items: center;
}

.viewer-controls {
  gap: 8px;
  padding: 2px 8px;
  font-weight: 700;
}

.toolbar:last-child {
  margin-left: auto;
}

.pin {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border: 2px solid #fff;
  border-radius: 50% 50% 50% 0;
  background: var(--accent);
  font-size: 14px;
  font-weight: 800;
  line-height: 1;
}

.pin::after {
  position: absolute;
  inset: -8px;
  content: '';
}

/* The square corner of a pin is the commented position. */
.canvas .pin {
  position: absolute;
  transform: translateY(-100%);
  box-shadow: 0 1px 4px #0006;
}

.pin.selected,
.selected > .pin,
.new-pin {
  background: var(--text);
  color: #fff;
}

.crosshair {
  position: absolute;
  width: 24px;
  height: 24px;
  margin: -12px;
  border: 2px solid var(--info);
  border-radius: 50%;
  background: radial-gradient(var(--info) 2px, transparent 3px);
}

.keyboard-hint {
  position: absolute;
  top: 8px;
  left: 8px;
  max-width: calc(100% - 16px);
  padding: 4px 10px;
  border-radius: 10px;
  background: var(--text);
  color: #fff;
  font-size: 0.8125rem;
}

.viewport:not(:focus-visible) :is(.crosshair, .keyboard-hint) {
  display: none;
}

.hint {
  margin: -8px 0 10px;
}

.comment {
  cursor: pointer;
  scroll-margin: 90px;
}

.comment > .stack {
  flex: 1;
  gap: 8px;
}

.comment.selected {
  background: #fff3ea;
}

.photo-viewer {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 8px 0 max(8px, env(safe-area-inset-bottom));
  border: 0;
  background: var(--text);
  color: #fff;
}

.photo-viewer[open] {
  display: grid;
  grid-template-rows: auto 1fr auto;
}

.photo-viewer :focus-visible {
  outline-color: #fff;
}

@media (min-width: 768px) {
  .title-bar h1 {
    font-size: 1.375rem;
  }

  .drawing {
    margin: 0;
    border-radius: 16px;
  }

  .narrow .item-details {
    padding: 0;
  }

  .narrow .action-bar {
    position: static;
    padding: 16px 0;
    border: 0;
  }
}

@media (min-width: 900px) {
  .drawing-layout {
    display: grid;
    grid-template-columns: 1fr 22rem;
    grid-template-rows: auto auto auto 1fr;
    column-gap: 24px;
  }

  .drawing-layout > :is(.title-bar, .item-status) {
    grid-column: 1/-1;
  }

  .drawing {
    position: sticky;
    top: 16px;
    grid-row: 3/5;
    align-self: start;
  }

  .drawing .viewport {
    height: calc(100vh - 280px);
    min-height: 360px;
  }

  .drawing-layout .item-details {
    grid-area: 4/2;
  }

  .drawing-layout .item-details > :first-child h2 {
    margin-top: 0;
  }

  .drawing-layout .action-bar {
    position: static;
    grid-area: 3/2;
    margin: 0 0 24px;
    padding: 0;
    border: 0;
  }
}
