.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 40px;
  padding: 0 20px;
  border-radius: var(--radius-round);
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  white-space: nowrap;

  &:hover {
    opacity: 0.92;
  }
  &:active {
    opacity: 0.6;
  }
  &.large {
    min-height: 50px;
    font-size: 0.9375rem;
  }
  &.secondary {
    background: var(--surface);
    color: var(--text);
  }
  &.secondary:hover {
    background: var(--border);
  }
  &.plain {
    min-height: 32px;
    padding: 0 14px;
    background: var(--background);
    color: var(--text);
  }
  &.buy,
  &.sell {
    background: var(--tone);
  }
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--radius-round);

  &:hover {
    background: var(--surface);
  }
}

.link {
  color: var(--accent-text);
  font-weight: 600;

  &:hover {
    text-decoration: underline;
  }
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;

  label {
    color: var(--text-muted);
    font-size: 0.8125rem;
    font-weight: 500;
  }
  .error {
    color: var(--sell);
  }
}

/* The frame draws the focus indicator of the input inside it. */
.control {
  position: relative;
  display: flex;
  align-items: center;
  border: 1px solid var(--surface);
  border-radius: var(--radius-field);
  background: var(--surface);

  &:focus-within {
    border-color: var(--accent-text);
  }
  &:has([aria-invalid]) {
    border-color: var(--sell);
  }

  input,
  select,
  textarea {
    flex: 1;
    width: 100%;
    min-width: 0;
    padding: 9px 13px;
    outline: 0;
  }
  select {
    border-radius: inherit;
    background: inherit;
    appearance: none;
  }
  textarea {
    resize: vertical;
  }
  ::placeholder {
    color: var(--text-muted);
  }
  .icon {
    margin-left: 13px;
    color: var(--text-muted);
  }
  select + .icon {
    position: absolute;
    right: 12px;
    pointer-events: none;
  }
  .unit {
    padding-right: 13px;
    font-weight: 600;
    white-space: nowrap;
  }
}

.centered .control input {
  padding-block: 14px;
  font-size: 0.9375rem;
}

.search,
.inline-form {
  display: flex;
  align-items: flex-start;
  gap: 8px;

  > .field,
  > .control {
    flex: 1;
    min-width: 180px;
  }
}

.search {
  width: 420px;
}
.form-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(290px, 1fr));
  gap: 14px 40px;
}

dialog {
  width: 440px;
  margin: auto;
  padding: 24px;
  border: var(--hairline);
  border-radius: var(--radius-sheet);
  background: var(--background);
  color: inherit;

  &::backdrop {
    background: var(--scrim);
  }
  h2 {
    font-size: 1.25rem;
    font-weight: 700;
  }
}

.tabs {
  display: flex;
  gap: 24px;
  border-bottom: var(--hairline);

  a {
    position: relative;
    padding: 10px 0;
    color: var(--text-muted);
    font-size: 0.9375rem;
    font-weight: 500;
  }
  a:hover {
    color: var(--text);
  }
  a[aria-current='page'] {
    color: var(--text);
    font-weight: 600;
  }
  a[aria-current='page']::after {
    position: absolute;
    inset: auto 0 -1px;
    width: 20px;
    height: 3px;
    margin-inline: auto;
    border-radius: var(--radius-round);
    background: var(--accent);
    content: '';
  }
}
