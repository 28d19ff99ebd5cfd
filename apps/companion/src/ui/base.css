@font-face {
  font-family: Geist-Regular;
  src: url('../../../mobile/assets/fonts/Geist-Regular.ttf');
}

@font-face {
  font-family: Geist-Medium;
  src: url('../../../mobile/assets/fonts/Geist-Medium.ttf');
}

@font-face {
  font-family: Geist-SemiBold;
  src: url('../../../mobile/assets/fonts/Geist-SemiBold.ttf');
}

@font-face {
  font-family: Geist-Bold;
  src: url('../../../mobile/assets/fonts/Geist-Bold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  min-width: 320px;
  background: var(--color-pageGradient) fixed var(--color-page);
  color: var(--color-text);
  font: var(--font-detail);
  font-variant-numeric: tabular-nums;
  -webkit-font-smoothing: antialiased;
}

h1 {
  font: var(--font-title);
  letter-spacing: -0.02em;
}

h2 {
  font: var(--font-header);
  letter-spacing: -0.01em;
}

p {
  color: var(--color-textSecondary);
  overflow-wrap: anywhere;
}

ul,
ol {
  list-style: none;
}

svg {
  flex: none;
}

button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button:active {
  opacity: var(--opacity-pressed);
}

:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::backdrop {
    animation: none !important;
    transition: none !important;
  }
}
