@font-face {
  font-family: 'Geist-Regular';
  src: url('../../../apps/mobile/assets/fonts/Geist-Regular.ttf');
}
@font-face {
  font-family: 'Geist-Medium';
  src: url('../../../apps/mobile/assets/fonts/Geist-Medium.ttf');
}
@font-face {
  font-family: 'Geist-SemiBold';
  src: url('../../../apps/mobile/assets/fonts/Geist-SemiBold.ttf');
}
@font-face {
  font-family: 'Geist-Bold';
  src: url('../../../apps/mobile/assets/fonts/Geist-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  -webkit-font-smoothing: antialiased;
}
