.door {
  display: grid;
  grid-template-columns: 168px 14px minmax(0, 1fr);
  margin-top: 12px;
}

/* The lock is the same dark metal in both looks. */
.body {
  position: relative;
  z-index: 1;
  display: grid;
  gap: 8px;
  padding: 10px;
  border: 1px solid #393d4c;
  border-radius: 20px;
  background: #1f2537;
  color: #e9ecef;
}
.display {
  display: grid;
  place-items: center;
  height: 44px;
  overflow: hidden;
  border-radius: 12px;
  background: #0b1020;
  color: #22d3ee;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  text-align: center;
}
.display[data-tone="success"] {
  color: #34d399;
}
.display[data-tone="warning"] {
  color: #fbbf24;
}
.display[data-tone="danger"] {
  color: #ff6b6b;
}
.keys,
.readers {
  display: grid;
  gap: 6px;
  grid-template-columns: repeat(3, 1fr);
}
.readers {
  grid-template-columns: 1fr 1fr;
}
.body button {
  padding: 0;
  border-color: transparent;
  background: #323a52;
}
.body button:hover {
  border-color: #22d3ee;
}
.body :focus-visible {
  outline-color: #22d3ee;
}
.keys button {
  border-radius: 50%;
  font-size: 18px;
}
.keys button:last-child {
  background: #22d3ee;
  color: #000000;
}

.gap {
  position: relative;
}
.bolt {
  position: absolute;
  top: 24px;
  left: -10px;
  width: 36px;
  height: 22px;
  border-radius: 4px;
  background: var(--muted);
  transition: transform 300ms;
}
.open .bolt {
  transform: translateX(-22px);
  background: var(--success);
}

.frame {
  display: flex;
  flex-direction: column;
  gap: 4px;
  padding: 24px 0 0 16px;
  overflow-wrap: anywhere;
  border-left: 4px solid var(--border);
  font-size: 12px;
}
.frame strong {
  margin-bottom: 16px;
  font-size: 16px;
}
.open .frame strong {
  color: var(--success);
}
.frame .warning {
  margin-top: 12px;
  font-weight: 700;
  white-space: pre-line;
}
.battery {
  width: 40px;
  height: 18px;
  padding: 2px;
  border: 2px solid var(--muted);
  border-radius: 4px;
}
.battery span {
  display: block;
  height: 100%;
  background: var(--success);
}
.battery span[data-tone="danger"] {
  background: var(--danger);
}

#matter .door {
  margin-bottom: 12px;
}

#setup-code {
  display: inline-block;
}

#matter {
  margin-bottom: 16px;
}
