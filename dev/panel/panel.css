/* The simulator's own chrome. It borrows the app's colours, so it follows the app's theme. */

.sim-page {
  display: flex;
  flex: 1;
  gap: 24px;
  min-width: 0;
  padding: 16px 24px;
  overflow: auto;
  background: var(--color-page);
}

/* Without user-select, a second drag of the slider drags selected text instead. */
.sim-phone {
  position: sticky;
  top: 0;
  display: flex;
  flex: none;
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 48px);
  overflow: hidden;
  border: 8px solid #2a2e35;
  border-radius: 40px;
  user-select: none;
}
.sim-app {
  display: flex;
  flex: 1;
  min-width: 0;
  isolation: isolate;
}

.sim-lock {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  color: #fff;
  background: linear-gradient(#0b1026, #06393f);
  font:
    14px system-ui,
    sans-serif;
}
.sim-lock time {
  font-size: 48px;
  font-weight: 700;
}

.sim-panel {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  align-content: start;
  gap: 12px;
  min-width: 0;
  max-width: 1000px;
  color: var(--color-strong);
  font:
    14px/1.35 system-ui,
    sans-serif;
}
.sim-panel section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--color-card);
}
.sim-panel h2 {
  color: var(--color-accent);
  font-size: 12px;
  font-weight: 800;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.sim-panel small {
  display: block;
  color: var(--color-muted);
  font-size: 12px;
  font-weight: 400;
  overflow-wrap: anywhere;
}
.sim-panel label {
  display: flex;
  align-items: center;
  gap: 6px;
  cursor: pointer;
  accent-color: var(--color-accent);
}
.sim-panel button,
.sim-lock button {
  padding: 6px 12px;
  border-radius: 14px;
  color: var(--color-accent);
  background: var(--color-tint);
  font-weight: 600;
  cursor: pointer;
}
.sim-panel button.sim-main {
  color: var(--color-ink);
  background: var(--color-teal);
}

.sim-wide {
  grid-column: 1 / -1;
}
.sim-tall {
  grid-row: span 2;
}
.sim-row {
  display: flex;
  align-items: center;
  gap: 6px;
}
.sim-wrap {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 14px;
}
.sim-grow {
  flex: 1;
}

.sim-tray {
  display: grid;
  gap: 6px;
  align-content: start;
  height: 160px;
  overflow: auto;
}
.sim-tray button {
  color: var(--color-strong);
  text-align: left;
}

/* There are no tiles. The grid only shows that this is a map. */
.sim-map.leaflet-container {
  isolation: isolate;
  background:
    linear-gradient(var(--color-line) 1px, transparent 0) 0 0 / 48px 48px,
    linear-gradient(90deg, var(--color-line) 1px, transparent 0) 0 0 / 48px 48px var(--color-page);
}
.sim-app-map {
  flex: 1;
}
.sim-app-map button {
  display: block;
}
.sim-world-map {
  height: clamp(220px, 34vh, 420px);
  border-radius: 10px;
  cursor: crosshair;
}

/* In a window as narrow as a phone, the app fills it and the panel follows below. */
@media (max-width: 700px) {
  .sim-page {
    display: block;
    padding: 0;
  }
  .sim-phone {
    position: relative;
    width: 100%;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
}
