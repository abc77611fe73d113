@font-face {
  font-family: 'Barlow Condensed';
  font-weight: 700;
  font-display: swap;
  src: url('@fontsource/barlow-condensed/files/barlow-condensed-latin-700-normal.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-400-normal.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-600-normal.woff2');
}

:root {
  --heading-font: 'Barlow Condensed', 'Arial Narrow', sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    400 0.875rem/1.43 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font: 700 2rem/1.06 var(--heading-font);
}

h2 {
  font: 700 1.375rem/1.1 var(--heading-font);
}

strong {
  font-size: 1rem;
  font-weight: 600;
}

small,
dt,
.footnote {
  display: block;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  font: inherit;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

:focus-visible {
  outline: 2px solid var(--user-location);
  outline-offset: 2px;
}
