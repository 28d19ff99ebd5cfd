:root {
  color-scheme: light dark;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}
* {
  scrollbar-width: none;
}

/* iOS draws no focus ring for touch. */
:is(input, textarea, [aria-modal], [tabindex='-1'], [role='heading']):focus {
  outline: none;
}

.video-player {
  position: absolute;
  width: 100%;
  height: 100%;
}

/* Safe areas of a phone with a home button, and of one with a Dynamic Island. */
.framed {
  --inset-top: 20px;
  --inset-bottom: 0px;
}
@media (min-width: 390px) {
  .framed {
    --inset-top: 59px;
    --inset-bottom: 34px;
  }
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that measures them. */
.framed body > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

[data-system-ui] {
  font: 13px/18px Geist-Regular;
}

/* Inverting what is behind keeps both readable on light, dark and camera screens. */
.status-bar,
.home-indicator {
  position: fixed;
  z-index: 30000;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}
.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 8px 0 12px;
  font: 13px Geist-SemiBold;
}
.status-bar svg {
  scale: 0.85;
}

@media (min-width: 390px) {
  .status-bar {
    padding: 0 28px 0 52px;
    font-size: 17px;
  }
  .status-bar svg {
    scale: 1;
  }
  .dynamic-island {
    position: fixed;
    z-index: 30000;
    top: 11px;
    left: calc(50% - 62px);
    width: 124px;
    height: 36px;
    border-radius: 18px;
    background: #000;
  }
  .home-indicator {
    bottom: 8px;
    left: calc(50% - 70px);
    width: 140px;
    height: 5px;
    border-radius: 3px;
    background: currentColor;
  }
}

.system-scrim,
.home-screen,
body[data-disconnection]::after {
  position: fixed;
  z-index: 20000;
  inset: 0;
  display: grid;
  place-items: center;
}
.system-scrim {
  background: rgb(0 0 0 / 30%);
}
.home-screen,
body[data-disconnection]::after {
  padding: 48px;
  background: linear-gradient(160deg, #22407a, #0e141b);
  color: #fff;
  font: 17px/24px Geist-Medium;
  text-align: center;
}
body[data-disconnection]::after {
  content: attr(data-disconnection);
}

.system-alert {
  --separator: 0.5px solid light-dark(#c4c4c8, #48484a);
  overflow: hidden;
  width: 270px;
  border-radius: 14px;
  background: light-dark(#f2f2f4, #28282a);
  color: light-dark(#000, #fff);
  text-align: center;
  overflow-wrap: anywhere;
}
.system-alert h2 {
  margin: 19px 16px 4px;
  font: 17px/22px Geist-SemiBold;
}
.system-alert p {
  margin: 0 16px 18px;
}
.system-alert footer {
  display: grid;
}
.system-alert footer[data-button-count='2'] {
  grid-template-columns: 1fr 1fr;
}
.system-alert button {
  min-height: 44px;
  border: 0;
  border-top: var(--separator);
  background: none;
  color: light-dark(#0068db, #4aa3ff);
  font: 17px Geist-Regular;
  cursor: pointer;
}
.system-alert [data-button-count='2'] button + button {
  border-left: var(--separator);
}
.system-alert button[data-destructive='true'] {
  color: light-dark(#d70015, #ff6961);
}
.system-alert button:active {
  background: rgb(128 128 128 / 20%);
}
