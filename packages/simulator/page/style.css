:root {
  color-scheme: light dark;
  --page: #f8f9fa;
  --card: #ffffff;
  --border: #dee2e6;
  --text: #212529;
  --muted: #646c74;
  --accent: #3b63d9;
  --on-accent: #ffffff;
  --success: #16733c;
  --warning: #8f5700;
  --danger: #c22626;
  accent-color: var(--accent);
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b1020;
    --card: #161b2c;
    --border: #393d4c;
    --text: #e9ecef;
    --muted: #929bac;
    --accent: #22d3ee;
    --on-accent: #000000;
    --success: #34d399;
    --warning: #fbbf24;
    --danger: #ff6b6b;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  max-width: 1800px;
  margin: auto;
  padding: 18px;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 Inter,
    system-ui,
    sans-serif;
}
h1 {
  font-size: 32px;
}
h2 {
  font-size: 18px;
  margin-right: auto;
}
h3 {
  font-size: 16px;
  overflow-wrap: anywhere;
}
.muted {
  color: var(--muted);
  font-weight: 400;
}
.warning {
  color: var(--warning);
}

.top,
.bar,
.card header {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}
.top {
  margin-bottom: 18px;
}
.bar {
  min-height: 44px;
  margin-bottom: 12px;
}
main,
.side {
  display: grid;
  gap: 24px;
  align-items: start;
  grid-template-columns: minmax(0, 1fr);
}
@media (min-width: 760px) {
  nav .narrow {
    display: none;
  }
  main {
    grid-template-columns: minmax(0, 1fr) 320px;
  }
}
.grid {
  display: grid;
  gap: 12px;
  align-items: start;
  grid-template-columns: repeat(auto-fill, minmax(min(300px, 100%), 1fr));
}
.stack {
  display: grid;
  gap: 12px;
}
#mail {
  max-height: 50vh;
  overflow-y: auto;
  border-radius: 16px;
}
#filter {
  flex: 0 1 240px;
}
#more {
  width: 100%;
  margin-top: 12px;
}

button,
.button,
select,
input:not([type="checkbox"], [type="range"]) {
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
button,
.button {
  display: inline-grid;
  place-items: center;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
button:hover,
.button:hover {
  border-color: var(--accent);
}
button:active,
.button:active {
  transform: scale(0.96);
}
button.primary {
  background: var(--accent);
  border-color: var(--accent);
  color: var(--on-accent);
}
button.danger {
  color: var(--danger);
}
::placeholder {
  color: var(--muted);
}

.card {
  padding: 16px 16px 4px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.card.beeping {
  border-color: var(--accent);
  box-shadow: 0 0 0 4px var(--accent);
}
.badge {
  padding: 2px 10px;
  border: 1px solid;
  border-radius: 12px;
  color: var(--muted);
  font-size: 12px;
  font-weight: 700;
}
.badge[data-tone="accent"] {
  color: var(--accent);
}
.badge[data-tone="success"] {
  color: var(--success);
}
.badge[data-tone="warning"] {
  color: var(--warning);
}
.check {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 44px;
  cursor: pointer;
}
.check input {
  width: 20px;
  height: 20px;
  flex: none;
}
.field {
  display: grid;
  gap: 4px;
  margin-bottom: 8px;
}
.field input {
  min-width: 0;
  min-height: 44px;
}
.actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin: 8px 0 12px;
}
summary {
  padding: 12px 0;
  border-top: 1px solid var(--border);
  color: var(--accent);
  font-weight: 700;
  cursor: pointer;
}
.mail {
  padding-bottom: 16px;
  overflow-wrap: anywhere;
}
.mail .text {
  white-space: pre-line;
}
.mail .muted {
  margin-bottom: 8px;
}

.empty,
.problem {
  padding: 24px 16px;
  border: 1px dashed var(--border);
  border-radius: 16px;
  color: var(--muted);
  text-align: center;
}
.problem {
  margin-bottom: 18px;
  padding: 12px;
  border: 1px solid;
  color: var(--danger);
}
#toast:not(:empty) {
  position: fixed;
  inset: auto 18px 18px;
  width: fit-content;
  margin: auto;
  padding: 12px 18px;
  border-radius: 12px;
  background: var(--text);
  color: var(--page);
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
