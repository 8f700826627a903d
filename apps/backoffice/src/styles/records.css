.ticket {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 12px 24px;
  padding-block: 24px;
  border-bottom: 1px solid var(--hairline);

  > .number {
    min-width: 40px;
    color: var(--quiet);
  }

  > .stack {
    flex: 1 1 280px;
    gap: 8px;
  }
}

/* What someone typed. A tower of combining marks may not cover its neighbours. */
.words {
  max-width: 68ch;
  overflow: hidden;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.ticket .words {
  font-size: 17px;
}

time {
  font-variant-numeric: tabular-nums;
}

.tag {
  display: inline-block;
  margin-right: 8px;
  padding: 3px 8px;
  border-radius: 2px;
  background: var(--surface);
  vertical-align: 1px;

  &.grave {
    background: var(--wax);
    color: var(--cream);
  }
}

.thumbnail {
  width: 64px;
  height: 96px;
  padding: 0;

  img {
    display: block;
    width: 100%;
    height: 100%;
    object-fit: cover;
    object-position: top;
  }
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  gap: 8px;
  margin-top: 24px;

  > div {
    padding: 16px;
    background: var(--surface);
  }

  dd {
    margin-top: 4px;
    font-size: 22px;
    font-weight: 600;
  }
}

.coin::before {
  display: inline-block;
  width: 12px;
  height: 14px;
  margin-right: 8px;
  background: var(--gold);
  clip-path: polygon(50% 0, 100% 50%, 50% 100%, 0 50%);
  content: '';
}

.scroller {
  overflow-x: auto;
}

table {
  width: 100%;
  min-width: 640px;
  border-collapse: collapse;
}

th,
td {
  padding: 12px 24px 12px 0;
  border-bottom: 1px solid var(--hairline);
  text-align: left;

  &.narrow {
    width: 0;
    white-space: nowrap;
  }

  &.end {
    font-variant-numeric: tabular-nums;
    text-align: right;
  }

  &:last-child {
    padding-right: 0;
  }

  > button {
    margin-block: -12px;
    padding: 0;
  }
}
