/* The navigation is a side bar, and on a narrow screen a row of tabs. */
.frame {
  display: grid;
  grid-template-columns: 15.5rem 1fr;
}

.side {
  position: sticky;
  inset-block-start: 0;
  display: grid;
  grid-template-rows: auto 1fr auto;
  gap: 24px;
  block-size: 100dvh;
  padding: 32px 16px 16px;
  overflow-y: auto;
  border-inline-end: 1px solid var(--border);
  background: var(--card);
}

.side-brand {
  padding-inline: 12px;
}

.brand {
  font-size: 1.75rem;
  font-weight: 700;
}

.side nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-block-size: 44px;
  padding-inline: 12px;
  border-radius: 12px;
  color: var(--second);
  text-decoration: none;
}

.side nav a:hover {
  color: var(--text);
}

.side nav a:active {
  opacity: 0.7;
}

.side nav a[aria-current] {
  background: var(--inverse);
  color: var(--on-inverse);
  font-weight: 500;
}

.side-account {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
}

.side-account p {
  inline-size: 100%;
  padding: 16px 12px 4px;
  border-block-start: 1px solid var(--border);
}

.side-account .icon:dir(rtl) {
  scale: -1 1;
}

.page {
  display: grid;
  align-content: start;
  gap: 16px;
  inline-size: min(100%, 64rem);
  margin-inline: auto;
  padding: 32px 40px 48px;
}

.page-head {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 16px 24px;
  margin-block-end: 8px;
}

.page-head > :first-child {
  flex: 1 1 20rem;
}

.doorway {
  display: grid;
  align-content: center;
  gap: 16px;
  inline-size: min(100%, 26.5rem);
  min-block-size: 100dvh;
  margin-inline: auto;
  padding: 32px;
}

.doorway-brand {
  margin-block-end: 16px;
  text-align: center;
}

.doorway-brand .icon {
  --icon-size: 40px;
  margin-block-end: -16px;
  color: var(--orange);
}

.doorway-brand h1 {
  font-size: 3rem;
}

@media (width < 52rem) {
  .frame {
    grid-template-columns: 1fr;
  }

  .side {
    position: static;
    grid-template: auto auto / 1fr auto;
    gap: 8px;
    block-size: auto;
    padding: 16px 4px 0;
    border-inline-end: 0;
    border-block-end: 1px solid var(--border);
    background: none;
  }

  .side nav {
    display: flex;
    grid-area: 2 / span 2;
    overflow-x: auto;
  }

  .side nav a {
    flex: none;
    border-block-end: 2px solid transparent;
    border-radius: 0;
    outline-offset: -2px;
  }

  .side nav a[aria-current] {
    border-color: var(--text);
    background: none;
    color: var(--text);
  }

  .side nav .icon,
  .side-account p {
    display: none;
  }

  .side-account {
    align-items: start;
  }

  .page {
    padding: 24px 16px 48px;
  }
}
