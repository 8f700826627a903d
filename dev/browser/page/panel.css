aside {
  padding: 24px;
}

h1 {
  display: flex;
  gap: 12px;
  font: 32px/1.25 BricolageGrotesque-Bold;
  letter-spacing: -0.04em;
}

section {
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--hairline);
}

h2,
thead th {
  padding-bottom: 8px;
  color: var(--quiet);
  font: 11px/16px BricolageGrotesque-Medium;
  letter-spacing: 1.6px;
  text-transform: uppercase;
}

p {
  margin-top: 8px;
  color: var(--quiet);
  font-size: 13px;

  &[role='status'] {
    min-height: 2lh;
  }

  &.error {
    color: var(--danger);
  }
}

li {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  padding-block: 4px;

  span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

a {
  color: inherit;
  white-space: nowrap;
}

code {
  color: var(--accent);
  font-family: BricolageGrotesque-SemiBold;
  font-variant-numeric: tabular-nums;
  user-select: all;
}

button {
  width: 100%;
  height: 48px;
  margin-top: 12px;
  border: 0;
  background: var(--accent);
  color: var(--canvas);
  font-family: BricolageGrotesque-SemiBold;
  cursor: pointer;

  &:hover {
    filter: brightness(0.92);
  }
}

table {
  width: 100%;
  border-collapse: collapse;
  text-align: right;

  th:first-child {
    text-align: left;
  }

  td {
    width: 60px;
    padding-block: 4px;
  }
}

[role='switch'] {
  width: 44px;
  padding: 4px;
  border-radius: 4px;
  background: var(--hairline);
  vertical-align: middle;
  appearance: none;
  cursor: pointer;

  &::before {
    display: block;
    width: 16px;
    height: 16px;
    border-radius: 2px;
    background: var(--quiet);
    content: '';
  }

  &:checked {
    background: var(--accent);
  }

  &:checked::before {
    margin-left: auto;
    background: var(--canvas);
  }

  &:disabled {
    opacity: 0.4;
  }
}
