/* The tokens of LOOK.md, and element defaults. */
:root {
  color-scheme: light dark;
  --background: light-dark(#ffffff, #171a20);
  --surface: light-dark(#f5f6f8, #222730);
  --border: light-dark(#e6e8ec, #2b313d);
  --text: light-dark(#14161a, #f4f5f7);
  --text-muted: light-dark(#656b76, #9ba1ac);
  --primary: light-dark(#303237, #d1aa67);
  --on-primary: light-dark(#ffffff, #14161a);
  --accent: #d1aa67;
  --on-accent: #14161a;
  --accent-text: light-dark(#86641f, #d1aa67);
  --accent-tint: light-dark(#faf3e4, #2f2b26);
  --buy: light-dark(#0a7f52, #38b781);
  --buy-tint: light-dark(#e8f6ef, #1b2f2d);
  --sell: light-dark(#cf2e38, #f56c6c);
  --sell-tint: light-dark(#fdefef, #35232a);
  --scrim: light-dark(#14161a8c, #000000a6);
  --hairline: 1px solid var(--border);
  --radius-badge: 5px;
  --radius-field: 10px;
  --radius-card: 16px;
  --radius-sheet: 24px;
  --radius-round: 999px;
}

/* A tone colors a badge, callout or button. */
.neutral {
  --tone: var(--text-muted);
  --tint: var(--surface);
}
.accent {
  --tone: var(--accent-text);
  --tint: var(--accent-tint);
}
.buy {
  --tone: var(--buy);
  --tint: var(--buy-tint);
}
.sell {
  --tone: var(--sell);
  --tint: var(--sell-tint);
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.875rem/1.45 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.625rem;
  font-weight: 700;
  letter-spacing: -0.6px;
}
h2 {
  font-size: 0.9375rem;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
small {
  display: block;
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 400;
}
a {
  color: inherit;
  text-decoration: none;
}
ol {
  list-style: none;
}
img,
svg {
  display: block;
}

button,
input,
select,
textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
}
