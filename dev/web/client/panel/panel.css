main {
  --text: light-dark(#17191c, #f2f5f9);
  --secondary-text: light-dark(#59616d, #aeb8c6);
  --accent: light-dark(#1269bd, #74b7f7);
  --inset: light-dark(#eef4fb, #111821);
  --separator: light-dark(#e4ecf5, #26303d);
  display: flex;
  justify-content: center;
  gap: 48px;
  height: 100%;
  padding: 0 24px;
  overflow: hidden;
  background: linear-gradient(135deg, light-dark(#e6eef8, #0a0f15), light-dark(#f4f1ea, #111c2a));
  color: var(--text);
  font: 14px/20px Geist-Regular;
}
.phone-frame {
  position: relative;
  flex: none;
  align-self: center;
  padding: 11px;
  border-radius: 66px;
  background: #060708;
  box-shadow:
    inset 0 0 0 1.5px #6b7380,
    inset 0 0 0 4px #2a2f37,
    0 28px 70px rgb(20 36 64 / 35%);
}
.phone-frame iframe {
  display: block;
  border: 0;
  max-height: calc(100vh - 56px);
  /* Chromium paints nothing behind the rounded corners of a fully opaque frame. */
  opacity: 0.999;
  border-radius: 55px;
}
.phone-frame[data-size='small'] {
  padding: 24px 12px;
  border-radius: 40px;
}
.phone-frame[data-size='small'] iframe {
  border-radius: 4px;
}
.phone-frame::before,
.phone-frame::after {
  content: '';
  position: absolute;
  width: 3px;
  border-radius: 2px;
  background: #4a515c;
}
.phone-frame::before {
  top: 20%;
  left: -3px;
  height: 64px;
  box-shadow: 0 80px #4a515c;
}
.phone-frame::after {
  top: 26%;
  right: -3px;
  height: 100px;
}

aside {
  flex: 0 1 640px;
  align-content: safe center;
  padding: 20px 4px;
  overflow-y: auto;
}
aside header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  margin-bottom: 16px;
}
aside h1 {
  margin: 0;
  font: 24px/30px Geist-Bold;
  letter-spacing: -0.5px;
}
aside h2 {
  margin: 0 0 4px;
  font: 15px/22px Geist-SemiBold;
}
aside p {
  margin: 4px 0;
  color: var(--secondary-text);
  overflow-wrap: anywhere;
}
aside [role='alert'] {
  color: light-dark(#c22f2f, #ff8c8c);
}
aside section {
  margin-bottom: 12px;
  padding: 12px 16px 8px;
  border-radius: 16px;
  background: light-dark(#fff, #18202a);
  box-shadow: 0 1px 3px rgb(70 96 138 / 12%);
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(260px, 1fr));
  gap: 0 12px;
}
.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 38px;
}
.field + :is(.field, .directory) {
  border-top: 1px solid var(--separator);
}
.directory {
  padding: 8px 0 4px;
}
.directory code {
  display: block;
  color: var(--secondary-text);
  font-size: 12px;
  line-height: 16px;
  overflow-wrap: anywhere;
  user-select: all;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 8px 0;
}
aside :is(select, button, a) {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: var(--inset);
  color: var(--accent);
  font: 13px/16px Geist-Medium;
  text-decoration: none;
  cursor: pointer;
}
aside select {
  max-width: 200px;
  color: var(--text);
}
aside header button {
  padding: 10px 16px;
  background: light-dark(#fff, #2b3746);
}
aside [role='switch'] {
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  appearance: none;
  cursor: pointer;
  transition: background 150ms;
  background: #8793a3 radial-gradient(circle, #fff 8.5px, transparent 9.5px) left / 22px no-repeat;
}
aside [role='switch']:checked {
  background-color: #1677d2;
  background-position: right;
}
