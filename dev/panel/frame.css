html {
  --canvas: #0d0f0e;
  --card: #171a18;
  --raised: #262b28;
  --line: #343a36;
  --ink: #f7f6f1;
  --soft: #a7ada8;
  --accent: #93c7a6;
  --trail: #ff8d73;
  --corner: 0px;
}

aside {
  color: var(--ink);
  font:
    14px/1.3 Barlow_400Regular,
    sans-serif;
}

aside :is(h1, h2, b, button) {
  margin: 0;
  font-family: Barlow_600SemiBold, sans-serif;
  font-weight: normal;
}

aside button {
  padding: 5px 10px;
  border: 0;
  border-radius: 99px;
  background: var(--raised);
  color: inherit;
  font-size: 13px;
  cursor: pointer;
}

/* A phone keeps a covered screen laid out. Here it would collapse, and its list would lose its place. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.easel {
  position: fixed;
  top: 0;
  width: 152px;
  height: 152px;
  visibility: hidden;
}

/* The body is the phone. Its transform keeps the app's sheets, which are fixed to the page, inside it. */
@media (min-width: 880px) {
  html {
    --corner: 32px;
    display: grid;
    place-content: center;
    overflow: hidden;
    background: #59605b;
  }

  html body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    margin-right: 444px;
    overflow: visible;
    border-radius: var(--corner);
    background: var(--canvas);
    box-shadow:
      0 0 0 8px #050606,
      0 24px 64px #0007;
    transform: translateZ(0);
  }

  #root,
  [aria-modal] {
    overflow: hidden;
    border-radius: var(--corner);
  }

  body > div * {
    scrollbar-width: none;
  }
}
