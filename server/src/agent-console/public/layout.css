main {
  display: flex;
  flex-direction: column;
  gap: 20px;
  min-width: 0;
}

.centered {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 24px 24px 12vh;
}
.centered main {
  width: min(380px, 100%);
}

.with-sidebar {
  display: grid;
  grid-template-columns: 232px minmax(760px, 1fr);
}
.with-sidebar main {
  width: 100%;
  max-width: 1240px;
  margin-inline: auto;
  padding: 32px 40px 48px;
}

.skip-link {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 1;
}
.skip-link:not(:focus) {
  translate: 0 -60px;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 12px;
  height: 100vh;
  padding: 24px 12px 12px;
  overflow-y: auto;
  border-right: var(--hairline);

  nav {
    flex: 1;
  }

  nav a {
    display: flex;
    align-items: center;
    gap: 10px;
    min-height: 40px;
    margin-bottom: 2px;
    padding: 0 10px 0 12px;
    border-radius: var(--radius-field);
    color: var(--text-muted);
    font-weight: 500;
  }

  nav a:hover,
  nav a[aria-current='page'] {
    background: var(--surface);
    color: var(--text);
  }
  nav a[aria-current='page'] {
    font-weight: 600;
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 0 10px;
  font-size: 1.25rem;
  font-weight: 700;
}
.section-title {
  padding: 18px 12px 6px;
  color: var(--text-muted);
  font-size: 0.75rem;
}

.counter {
  min-width: 20px;
  margin-left: auto;
  padding: 2px 6px;
  border-radius: var(--radius-round);
  background: var(--accent);
  color: var(--on-accent);
  font-size: 0.6875rem;
  font-weight: 700;
  text-align: center;
}

.staff {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 0 0 8px;
  border-top: var(--hairline);
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: var(--radius-round);
  background: var(--accent-tint);
  color: var(--accent-text);
  font-weight: 700;
  text-transform: uppercase;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.stack.compact {
  gap: 10px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: start;
  gap: 20px;
}
.columns.with-aside {
  grid-template-columns: minmax(0, 1fr) 340px;
}
.columns.stretched {
  align-items: stretch;
}

.toolbar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.toolbar > .icon-button:first-child {
  margin-left: -10px;
}
.actions {
  display: flex;
  justify-content: flex-end;
  gap: 8px;
}
.inline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.grow {
  flex: 1;
  min-width: 0;
}
.full-width {
  width: 100%;
}
