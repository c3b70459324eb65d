.panel {
  position: fixed;
  inset: 0;
  z-index: 20000;
  display: none;
  padding: 16px 20px;
  overflow-y: auto;
  background: var(--card);
  color-scheme: dark;
}

.panel[data-unfolded='true'] {
  display: block;
}

aside .fold {
  position: fixed;
  top: 42%;
  right: 0;
  z-index: 20001;
  width: 12px;
  height: 56px;
  padding: 0;
  border-radius: 8px 0 0 8px;
  background: #8888;
}

@media (min-width: 880px) {
  .panel {
    inset: -8px auto -8px calc(100% + 32px);
    display: block;
    width: 380px;
    border-radius: 24px;
  }

  aside .fold {
    display: none;
  }
}

.panel h1 {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  font-size: 20px;
}

.panel h2,
.panel small,
.log b {
  color: var(--soft);
  font-size: 11px;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.panel h2 {
  margin: 10px 0 6px;
  padding-top: 10px;
  border-top: 1px solid var(--line);
}

.panel small[data-on='true'],
.log .spoken b {
  color: var(--accent);
}

.log .felt b {
  color: var(--trail);
}

.log {
  display: flex;
  flex-wrap: wrap;
  align-content: start;
  gap: 2px 12px;
  height: 58px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

.choice {
  display: grid;
  grid-template-columns: 90px 1fr;
  align-items: baseline;
  margin-bottom: 5px;
}

.choice div {
  display: flex;
  flex-wrap: wrap;
  gap: 3px;
}

.choice button[aria-pressed='true'] {
  background: var(--accent);
  color: var(--canvas);
}

.actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
  margin-top: 8px;
}

.actions button {
  border: 1px solid var(--line);
  background: none;
}

.panel p:empty {
  display: none;
}
