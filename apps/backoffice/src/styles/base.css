@import '@fontsource-variable/bricolage-grotesque/index.css';

/* The colours of LOOK.md. */
:root {
  --fill: #f29a6b;
  --fill-pressed: #de8556;
  --ink: #0a1d1c;
  --cream: #f3ecdf;
  --gold: #e9c15a;
  --wax: #b8322a;

  --canvas: #f8f2e6;
  --surface: #ede5d3;
  --hairline: #d8d3c5;
  --text: var(--ink);
  --quiet: #55605b;
  --accent: #a03f14;
  --danger: #b3261e;
  color-scheme: light dark;

  @media (prefers-color-scheme: dark) {
    --canvas: #0e1111;
    --surface: #171b1b;
    --hairline: #292c2b;
    --text: var(--cream);
    --quiet: #a19f97;
    --accent: var(--fill);
    --danger: #ff8578;
  }
}

.stage {
  --canvas: var(--ink);
  --surface: #13302e;
  --hairline: #294341;
  --text: var(--cream);
  --quiet: #a9b3ab;
  --accent: var(--fill);
  --danger: #ff8578;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body,
.stage {
  background: var(--canvas);
  color: var(--text);
}

body {
  font:
    15px/1.45 'Bricolage Grotesque Variable',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2 {
  font-weight: 600;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

h1 {
  font-size: 32px;
}

h2 {
  font-size: 22px;
}

strong {
  font-weight: 600;
}

a {
  color: var(--accent);
  text-underline-offset: 3px;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.brand {
  padding-left: 48px;
  background: url('../mark.svg') left / 40px no-repeat;
  font-size: 26px;
  font-weight: 700;
  letter-spacing: -0.04em;
  line-height: 40px;
}

.label,
th {
  color: var(--quiet);
  font-size: 11px;
  font-weight: 500;
  letter-spacing: 1.6px;
  text-transform: uppercase;
}

.quiet {
  color: var(--quiet);
}

.caption {
  color: var(--quiet);
  font-size: 13px;
}

.note {
  padding: 12px 16px;
  background: var(--surface);
}
