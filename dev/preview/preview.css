@font-face {
  font-family: Fraunces-Medium;
  src: url('../../assets/fonts/Fraunces-Medium.ttf');
}
@font-face {
  font-family: Fraunces-Italic;
  src: url('../../assets/fonts/Fraunces-Italic.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

body {
  margin: 0;
  font:
    14px/20px Inter-Regular,
    sans-serif;
  color: #1f2421;
}

#phone {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 100dvh;
  overflow: clip;
}
#phone * {
  scrollbar-width: none;
}

/* A multiline TextInput grows with its text on a phone. */
#phone textarea {
  field-sizing: content;
}

#controls {
  display: none;
}

@media (min-width: 760px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 48px;
    min-height: 100dvh;
    background: #cfc9bd;
  }
  #phone {
    flex: none;
    width: 390px;
    height: 844px;
    margin: 16px 0;
    border-radius: 44px;
    box-shadow:
      0 0 0 8px #1f2421,
      0 24px 60px #1f242155;
  }
  #controls {
    display: grid;
    gap: 12px;
    width: 230px;
  }
  #controls h1 {
    margin: 0;
    font:
      26px/32px Fraunces-Medium,
      serif;
  }
  #controls label {
    display: grid;
    gap: 2px;
  }
  #controls select,
  #controls button {
    padding: 8px 10px;
    border: 0;
    border-radius: 10px;
    background: #f7f3ec;
    color: inherit;
    font: inherit;
    text-align: left;
    cursor: pointer;
  }
}
