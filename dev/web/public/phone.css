@font-face {
  font-family: Inter_200ExtraLight;
  src: url('/fonts/Inter_200ExtraLight.ttf');
}
@font-face {
  font-family: Inter_400Regular;
  src: url('/fonts/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter_400Regular_Italic;
  src: url('/fonts/Inter_400Regular_Italic.ttf');
}
@font-face {
  font-family: Inter_500Medium;
  src: url('/fonts/Inter_500Medium.ttf');
}
@font-face {
  font-family: Inter_600SemiBold;
  src: url('/fonts/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter_700Bold;
  src: url('/fonts/Inter_700Bold.ttf');
}

html {
  height: 100%;
  overflow: clip;
  background: #0e0e10;
}
body {
  display: grid;
  grid-template: min(844px, 100vh - 32px) / 390px minmax(280px, 380px);
  gap: 40px;
  place-content: center;
  height: 100%;
  margin: 0;
  overflow: clip;
}

/* react-native-web appends each Modal to the body, so every such element is laid over the phone. */
body > div {
  grid-area: 1 / 1;
  contain: strict;
  border-radius: 28px;
  pointer-events: none;
  user-select: none;
}
body > div > * {
  pointer-events: auto;
}
body > div * {
  scrollbar-width: none;
}
body > div :is(input, textarea):focus {
  outline: none;
}
/* On Android, a multiline input grows with its text. */
body > div textarea {
  field-sizing: content;
}
/* Lets a touch screen swipe from Tools back to Home. */
[data-testid='home-workspace'] [data-testid='tools-page'] * {
  touch-action: pan-y;
}
#phone {
  display: flex;
  background: #0b0d26;
  box-shadow:
    0 0 0 6px #26262a,
    0 0 0 7px #3c3c42;
}

.system-bar {
  position: absolute;
  inset-inline: 0;
  display: flex;
  align-items: center;
  font: 13px Inter_600SemiBold;
  pointer-events: none;
}
.status-bar {
  top: 0;
  height: 40px;
  gap: 6px;
  padding: 0 24px;
}
.status-bar time {
  flex: 1;
}
.gesture-bar {
  bottom: 8px;
  width: 108px;
  height: 4px;
  margin: auto;
  border-radius: 2px;
  background: currentColor;
  opacity: 0.6;
}
.activity {
  position: absolute;
  inset: 0;
  display: flex;
}
.external-screen {
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 16px;
  padding: 40px 28px;
  background: #17181c;
  color: #fff;
  font: 15px/21px Inter_400Regular;
  text-align: center;
}
.external-screen h1 {
  font: 24px Inter_700Bold;
}
.external-screen p {
  max-width: 100%;
  overflow: hidden;
  color: #c5c6ce;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.external-screen button,
.external-screen label {
  padding: 14px 22px;
  border-radius: 24px;
  background: #33353c;
}

@media (max-width: 719px) {
  body {
    grid-template: 100% / 100%;
  }
  body > div {
    border-radius: 0;
  }
}
