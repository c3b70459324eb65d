.locked {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  gap: 24px;
  padding: 72px 14px 32px;
  border-radius: var(--corner);
  background: linear-gradient(#20392c, #050606);
}

.locked h1 {
  flex: 1;
  font-size: 80px;
  text-align: center;
}

.locked article {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 24px;
  background: var(--card);
}

.locked :is(header, dl, footer) {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  margin: 0;
}

.locked :is(time, dd) {
  margin: 0;
  font:
    20px BarlowSemiCondensed_700Bold,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

.locked time {
  font-size: 44px;
}

.locked :is(dt, header span) {
  color: var(--soft);
}

.locked button {
  min-height: 48px;
  font-size: 17px;
}

.locked footer button {
  flex: 1;
}

.locked :is(.pause, .resume) {
  background: var(--accent);
  color: var(--canvas);
}
