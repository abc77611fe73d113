/* The root element has the phone's size, because that is what the app measures. */
html.wide {
  --phone-width: 390px;
  --phone-height: min(844px, 100vh - 48px);
  --gap: 40px;
  --panel-width: clamp(320px, 100vw - var(--phone-width) - 3 * var(--gap), 660px);
  --left: calc((100vw - var(--phone-width) - var(--gap) - var(--panel-width)) / 2);
  --top: calc((100vh - var(--phone-height)) / 2);

  width: var(--phone-width);
  height: var(--phone-height);
  margin: var(--top) 0 0 var(--left);
  overflow: hidden;
  color-scheme: light dark;
  background: light-dark(#dcdfda, #1b1f1c);
}

/* The transform makes the body contain the app's fixed-position sheets. */
html.wide body {
  transform: translate(0);
  border-radius: 24px;
  box-shadow:
    0 0 0 8px #050605,
    0 24px 48px rgb(0 0 0 / 30%);
}

body * {
  scrollbar-width: none;
}

html.wide #control-panel {
  position: fixed;
  top: var(--top);
  left: calc(var(--left) + var(--phone-width) + var(--gap));
  width: var(--panel-width);
  height: var(--phone-height);
  overflow-y: auto;
  color: light-dark(#111412, #f7f8f6);
  font:
    13px/18px Inter_400Regular,
    sans-serif;
}

#control-panel h1,
#control-panel h2 {
  margin: 0;
  font:
    20px/24px BarlowCondensed_700Bold,
    sans-serif;
}

#control-panel h1 {
  font-size: 28px;
}

#control-panel p {
  margin: 0;
  overflow-wrap: anywhere;
  color: light-dark(#4f5752, #c4cac5);
}

#control-panel [role='alert'] {
  color: light-dark(#a4261c, #e49a94);
}

#control-panel .sections {
  margin-top: 12px;
  columns: 310px;
  column-gap: 12px;
}

#control-panel section,
#control-panel article {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 14px;
  border-radius: 16px;
}

#control-panel section {
  margin-bottom: 12px;
  break-inside: avoid;
  background: light-dark(#fff, #0c0e0d);
}

#control-panel article {
  background: light-dark(#f0f2ef, #202521);
}

#control-panel .row,
#control-panel .buttons {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
}

#control-panel .row > span,
#control-panel .buttons > *,
#control-panel form input {
  flex: auto;
  min-width: 0;
}

#control-panel button,
#control-panel select,
#control-panel input {
  padding: 6px 10px;
  border: 1px solid light-dark(#c8cec9, #4b534d);
  border-radius: 10px;
  background: light-dark(#fff, #141715);
  color: inherit;
  font: inherit;
  accent-color: #ad5a33;
}

#control-panel select {
  padding-block: 3px;
}

#control-panel ::placeholder {
  color: light-dark(#4f5752, #c4cac5);
}

#control-panel button {
  overflow: hidden;
  font-family: Inter_600SemiBold, sans-serif;
  text-overflow: ellipsis;
  white-space: nowrap;
  cursor: pointer;
}

#control-panel .row > button {
  flex: none;
}

#control-panel button.primary {
  padding: 10px;
  border-color: transparent;
  background: #ad5a33;
  color: #fff;
}

#control-panel button:disabled {
  opacity: 0.5;
  cursor: default;
}
