.system-dialog,
.system-banner,
.dev-panel {
  box-sizing: border-box;
  font:
    14px/1.4 Inter_400Regular,
    system-ui,
    sans-serif;
}

.system-dialog {
  width: 280px;
  padding: 20px 0 0;
  border: 0;
  border-radius: 18px;
  text-align: center;
  overflow-wrap: anywhere;
}
.system-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}
.system-dialog h2 {
  margin: 0 20px;
  font-size: 17px;
}
.system-dialog p {
  margin: 6px 20px 18px;
  white-space: pre-line;
}
.system-dialog button {
  display: block;
  width: 100%;
  min-height: 48px;
  border: 0;
  border-top: 1px solid rgb(128 128 128 / 30%);
  background: none;
  color: light-dark(#3f6b4a, #9cc3a0);
  font: inherit;
  font-size: 16px;
  outline-offset: -6px;
}
.system-dialog .destructive {
  color: light-dark(#a82620, #ff9c92);
}

.system-banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  justify-items: start;
  gap: 2px;
  padding: 12px 16px;
  border-radius: 18px;
  background: #2d2d30;
  color: #fff;
  pointer-events: none;
}
.system-banner button {
  justify-self: end;
  pointer-events: auto;
}

.system-time-picker {
  align-self: center;
  padding: 12px;
  border: 1px solid #968672;
  border-radius: 14px;
  font: 28px Inter_400Regular;
}

.dev-panel {
  display: none;
}

@media (min-width: 1000px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    overflow: hidden;
    background: #e9e1d3;
  }

  /* The transform makes the body the containing block of fixed elements, such as sheets. */
  html body {
    width: 390px;
    height: min(844px, 100vh - 24px);
    overflow: visible;
    transform: translateZ(0);
  }
  html #root {
    overflow: hidden;
    border-radius: 20px;
    box-shadow: 0 0 0 8px #3d2e22;
  }

  .dev-panel {
    position: absolute;
    top: 0;
    left: calc(100% + 28px);
    display: grid;
    align-content: start;
    gap: 6px;
    width: 268px;
    max-height: 100%;
    padding: 16px;
    overflow: auto;
    border-radius: 16px;
    background: #fbf7ef;
    color: #3d2e22;
    color-scheme: light;
    font-size: 12px;
  }
  .dev-panel h2 {
    margin: 8px 0 0;
    font-size: 13px;
  }
  .dev-panel label {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  .dev-panel select {
    width: 104px;
  }
  .dev-panel ol {
    margin: 4px 0;
    padding-left: 20px;
  }
}

/* react-native-web ignores `thumbColor` while a switch is on; both phone platforms apply it. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}
