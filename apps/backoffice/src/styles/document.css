@import './base.css';
@import './controls.css';

header,
main,
footer {
  padding-inline: max(20px, 50% - 360px);
}

header {
  padding-top: 24px;

  h1 {
    margin-top: clamp(24px, 6vw, 64px);
    font-size: clamp(32px, 7vw, 56px);
    letter-spacing: -0.035em;
  }

  .lead {
    margin-block: 12px clamp(16px, 4vw, 40px);
    color: var(--quiet);
    font-size: 17px;
  }
}

main {
  padding-bottom: 48px;
  font-size: 16px;
  line-height: 1.55;

  > * {
    margin-top: 16px;
  }

  > h2,
  > #root {
    margin-top: 40px;
  }
}

form {
  max-width: 400px;
}

ul {
  padding-left: 20px;
  list-style: square;
}

li + li {
  margin-top: 8px;
}

li::marker {
  color: var(--fill-pressed);
}

dl > div {
  display: grid;
  gap: 4px 24px;
  padding-block: 16px;
  border-top: 1px solid var(--hairline);

  @media (width >= 640px) {
    grid-template-columns: 184px 1fr;

    dt {
      grid-row: span 2;
    }
  }
}

dt {
  font-weight: 600;
}

/* How long it is kept. */
dd + dd {
  color: var(--accent);
  font-size: 14px;
}

footer {
  padding-block: 24px 48px;
  border-top: 1px solid var(--hairline);
  color: var(--quiet);
  font-size: 13px;
}
