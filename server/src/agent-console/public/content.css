.icon {
  flex: none;
}
.icon svg {
  width: 18px;
  height: 18px;
  stroke-width: 1.9;
}

.badge {
  display: inline-block;
  padding: 2px 7px;
  border-radius: var(--radius-badge);
  background: var(--tint);
  color: var(--tone);
  font-size: 0.6875rem;
  font-weight: 600;
  white-space: nowrap;
}

.callout {
  display: flex;
  gap: 10px;
  padding: 12px;
  border-radius: var(--radius-field);
  background: var(--tint);
  font-size: 0.8125rem;

  .icon {
    color: var(--tone);
  }
}

.card {
  padding: 20px;
  border: var(--hairline);
  border-radius: var(--radius-card);
}
.card-footer {
  margin-top: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
}
table.fixed {
  table-layout: fixed;
}
th,
td {
  padding: 12px;
  border-bottom: var(--hairline);
  text-align: left;
}
th {
  padding-top: 4px;
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 400;
  white-space: nowrap;
}
th.wide {
  width: 48%;
}
th.narrow {
  width: 124px;
}
tr:has(.row-link) {
  position: relative;
}
tr:has(.row-link):hover {
  background: var(--surface);
}

/* The link's overlay makes its whole row clickable. */
.row-link {
  font-weight: 600;
}
.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}

.details {
  display: grid;
  gap: 10px 48px;

  div {
    display: flex;
    justify-content: space-between;
    gap: 16px;
  }
  dt {
    flex: none;
    color: var(--text-muted);
  }
  dd {
    font-variant-numeric: tabular-nums;
    font-weight: 500;
    text-align: right;
  }
  &.amounts dt {
    font-weight: 500;
  }
}

.multi-column .details {
  grid-template-columns: repeat(auto-fill, minmax(280px, 1fr));
}

.list-row {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 4px 12px;
}
.list-row + .list-row {
  padding-top: 12px;
  border-top: var(--hairline);
}

.identity-photo {
  width: 100%;
  height: 400px;
  border-radius: var(--radius-card);
  background: var(--surface);
  object-fit: contain;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 96px 0;
  text-align: center;

  .icon {
    margin-bottom: 28px;
    padding: 22px;
    border-radius: var(--radius-round);
    outline: var(--hairline);
    outline-offset: 14px;
    background: var(--accent-tint);
    color: var(--accent-text);
  }

  svg {
    width: 34px;
    height: 34px;
  }
  h2 {
    font-size: 1.0625rem;
  }
  .button {
    margin-top: 16px;
  }
}

.muted {
  color: var(--text-muted);
}
.end {
  text-align: right;
}
.numeric {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.truncate {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.selectable {
  user-select: all;
}

.address {
  word-break: break-all;
}

/* Inter's contextual alternates would draw the x of 0x1 as a multiplication sign. */
.address,
dialog {
  font-variant-ligatures: none;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
