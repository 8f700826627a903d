button,
input,
textarea {
  border: 1px solid var(--hairline);
  border-radius: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  min-height: 44px;
  padding: 0 16px;
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;

  &:hover {
    background: var(--surface);
  }

  &:disabled {
    opacity: 0.45;
    cursor: progress;
  }

  &.primary,
  &.destructive {
    min-height: 48px;
    padding: 0 24px;
    border: 0;
  }

  &.primary {
    background: var(--fill);
    color: var(--ink);
  }

  &.primary:hover {
    background: var(--fill-pressed);
  }

  &.destructive {
    background: var(--wax);
    color: var(--cream);
  }

  &.destructive:hover {
    filter: brightness(0.9);
  }

  &.danger {
    border-color: var(--danger);
    color: var(--danger);
  }

  &.plain {
    border: 0;
    color: var(--accent);
  }
}

input,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 11px 12px;
  background: var(--surface);
  /* Any smaller, and iOS zooms in. */
  font-size: 16px;

  &:focus-visible {
    outline-offset: -2px;
  }

  &[aria-invalid='true'] {
    border-color: var(--danger);
    outline-color: var(--danger);
  }
}

textarea {
  resize: vertical;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.field {
  display: grid;
  gap: 8px;
}

.error {
  color: var(--danger);
  font-size: 13px;
}

.tabs {
  display: flex;
  gap: 24px;

  > * {
    min-height: 44px;
    padding: 0;
    border: 0;
    border-bottom: 2px solid transparent;
    color: var(--quiet);
    font-weight: 500;
    line-height: 42px;
    text-decoration: none;
  }

  > :hover {
    background: none;
    color: var(--text);
  }

  > [aria-current='page'],
  > [aria-pressed='true'] {
    border-color: var(--fill);
    color: var(--text);
  }
}
