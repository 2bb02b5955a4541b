.dev-stage,
.dev-overlay {
  color-scheme: light dark;
  --stage: light-dark(#dde2ea, #05080d);
  --surface: light-dark(#ffffff, #161f2c);
  --text: light-dark(#101828, #f2f5f9);
  --secondary-text: light-dark(#4a5568, #b4becd);
  --outline: light-dark(#c9d0db, #3a485e);
  --primary: light-dark(#0a4a8a, #7db4f0);
  --primary-container: light-dark(#e4eef9, #17304d);
  position: fixed;
  inset: 0;
  background: var(--stage);
}
.dev-stage {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 36px;
}
.dev-overlay {
  z-index: 100000;
  overflow-y: auto;
  padding: 12px;
}
.dev-phone,
.dev-sidebar {
  flex: none;
  height: min(844px, 100vh - 32px);
}
.dev-phone {
  width: 390px;
  border: 0;
  border-radius: 24px;
  box-shadow:
    0 0 0 8px #1d2735,
    0 24px 48px #0a1a2e55;
}
.dev-sidebar {
  width: 372px;
  overflow-y: auto;
}
.dev-tab {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 100000;
  translate: -50%;
  padding: 0 10px;
  border: 0;
  border-radius: 0 0 6px 6px;
  background: #f5b425;
  color: #241802;
  font:
    600 9px/12px system-ui,
    sans-serif;
  cursor: pointer;
}

.dev-panel {
  display: grid;
  gap: 10px;
  color: var(--text);
  font:
    14px/20px system-ui,
    sans-serif;
}
.dev-panel :is(h1, h2, p) {
  margin: 0;
}
.dev-panel header,
.dev-panel h2,
.dev-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.dev-panel header {
  padding: 0 4px;
}
.dev-panel h1 {
  font-size: 20px;
  line-height: 26px;
}
.dev-panel h2 {
  font-size: 14px;
}
.dev-panel :is(p, small),
.dev-logins span {
  display: block;
  color: var(--secondary-text);
  font-size: 12px;
  font-weight: 400;
  line-height: 16px;
  font-variant-numeric: tabular-nums;
}
.dev-panel section {
  display: grid;
  gap: 8px;
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--surface);
}
.dev-panel :is(button, select) {
  min-height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 8px;
  background: var(--primary-container);
  color: var(--primary);
  font: inherit;
  font-size: 13px;
  font-weight: 600;
  cursor: pointer;
}
.dev-panel select {
  width: 180px;
}
.dev-panel button:enabled:hover {
  box-shadow: inset 0 0 0 1px var(--primary);
}
.dev-panel button:is(:disabled, :active) {
  opacity: 0.55;
}
.dev-buttons {
  display: flex;
  gap: 6px;
}
.dev-buttons button {
  flex: auto;
  padding: 0 6px;
}
.dev-logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}
.dev-logins button {
  display: grid;
  align-content: start;
  padding: 6px 10px 8px;
  text-align: left;
  overflow-wrap: anywhere;
}
.dev-panel .dev-code:enabled {
  background: #f5b425;
  color: #241802;
}
.dev-panel .dev-code {
  min-height: 38px;
  font:
    700 20px ui-monospace,
    monospace;
  letter-spacing: 2px;
}
.dev-panel [role='switch'] {
  width: 42px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  cursor: pointer;
  background: radial-gradient(circle, #ffffff 9px, transparent 10px) left / 24px no-repeat var(--outline);
  transition: background 120ms;
}
.dev-panel [role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}
.dev-panel .dev-error {
  position: sticky;
  bottom: 0;
  padding: 10px 14px;
  border-radius: 10px;
  font-size: 13px;
  background: light-dark(#fde5e4, #46191a);
  color: light-dark(#b3141b, #ffa29d);
}
