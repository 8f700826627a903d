@import './base.css';
@import './controls.css';
@import './records.css';

.sign-in {
  min-height: 100dvh;
  grid-template-columns: minmax(0, 360px);
  place-content: center;
  padding: 24px;

  h1 {
    margin-block: 24px 8px;
  }
}

.office {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);

  > main {
    max-width: 1120px;
    padding: 40px clamp(16px, 4vw, 48px) 64px;
  }
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  height: 100dvh;
  flex-direction: column;
  gap: 12px;
  padding: 36px 24px 24px;
  overflow-y: auto;

  .label {
    margin-top: 24px;
  }

  nav {
    flex: 1;
    margin-inline: -12px;
  }

  a {
    display: flex;
    min-height: 44px;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    padding-inline: 12px;
    color: var(--quiet);
    font-weight: 500;
    text-decoration: none;
  }

  a:hover,
  a[aria-current='page'] {
    background: var(--surface);
    color: var(--text);
  }
}

.count {
  min-width: 22px;
  padding-inline: 6px;
  border-radius: 2px;
  background: var(--fill);
  color: var(--ink);
  font-size: 13px;
  font-weight: 600;
  line-height: 22px;
  text-align: center;
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  column-gap: 24px;
  border-bottom: 1px solid var(--hairline);

  > :not(.tabs, dialog) {
    min-width: 0;
    margin-bottom: 16px;
  }

  hgroup p {
    margin-top: 4px;
  }
}

section {
  margin-top: 48px;
}

.look-up {
  max-width: 440px;
  margin-top: 32px;
}

.state {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding-block: 48px;
  color: var(--quiet);
  text-align: center;

  &.empty::before {
    width: 64px;
    height: 64px;
    border-radius: 4px;
    background: var(--ink) url('../mark.svg') center / 48px no-repeat;
    content: '';
  }
}

dialog {
  width: 480px;
  margin: auto;
  padding: 24px;
  border: 1px solid var(--hairline);
  background: var(--canvas);
  color: inherit;

  &::backdrop {
    background: #000a;
  }

  &:has(img) {
    width: fit-content;
  }

  img {
    max-width: 100%;
    max-height: 72dvh;
    margin-inline: auto;
    border: 1px solid var(--hairline);
  }
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 8px;
}

@media (width < 800px) {
  .office {
    display: block;
  }

  .sidebar {
    position: static;
    height: auto;
    flex-flow: row wrap;
    justify-content: space-between;
    padding: 16px;

    nav {
      display: flex;
      flex: 100%;
      flex-wrap: wrap;
      order: 1;
      margin: 0;
    }

    .label,
    .caption {
      display: none;
    }
  }
}
