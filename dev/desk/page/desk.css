* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  max-width: 1440px;
  margin-inline: auto;
  padding: 0 clamp(16px, 2.5vw, 32px) 32px;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.5 'Readex Pro Variable',
    sans-serif;
  overflow-wrap: anywhere;
}

a,
button,
input,
select {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button:enabled {
  cursor: pointer;
}

li {
  list-style: none;
}

::placeholder {
  color: var(--faint);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

h1 {
  font-size: 28px;
}

h1 span {
  color: var(--second);
  font-weight: 300;
}

h2 {
  font-size: 18px;
}

h3 {
  padding-block: 4px;
  font-size: 14px;
  font-weight: 600;
}

.top,
.pills {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.top {
  justify-content: space-between;
  padding-block: 16px;
}

.pill {
  display: inline-flex;
  flex: none;
  align-items: center;
  min-height: 36px;
  padding-inline: 12px;
  border: 1px solid var(--outline);
  border-radius: 22px;
  background: var(--page);
  font-size: 13px;
  text-decoration: none;
}

.pill:hover {
  background: var(--raised);
}

.pill:active,
.pill:disabled {
  opacity: 0.7;
}

.pill.main {
  padding-inline: 20px;
  border: 0;
  background: var(--inverse);
  color: var(--on-inverse);
}

.steps {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 12px 24px;
  margin-block-end: 8px;
  color: var(--second);
}

.steps li {
  position: relative;
  padding-inline-start: 40px;
}

.steps li::before {
  content: counter(list-item);
  position: absolute;
  inset-inline-start: 0;
  width: 28px;
  border-radius: 50%;
  background: var(--orange);
  color: var(--on-fill);
  font-weight: 600;
  line-height: 28px;
  text-align: center;
}

.steps b {
  color: var(--text);
  font-weight: 600;
}

main,
.stack,
.card,
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

@media (min-width: 820px) {
  .columns {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  }
}

@media (min-width: 1240px) {
  .columns {
    grid-template-columns: minmax(0, 3fr) repeat(2, minmax(0, 2fr));
  }
}

.card {
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
}

.row {
  display: flex;
  align-items: center;
  gap: 8px;
  padding-block: 8px;
  border-block-start: 1px solid var(--border);
}

.row > div {
  flex: 1;
}

.second,
.empty {
  color: var(--second);
  font-size: 13px;
}

.empty {
  padding: 24px 16px;
  text-align: center;
}

.capitalised {
  text-transform: capitalize;
}

.code {
  letter-spacing: 0.08em;
  user-select: all;
}

.mail:first-child .code {
  font-size: 36px;
  font-weight: 700;
  line-height: 1.2;
}

.problem {
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--danger-wash);
  color: var(--danger);
}
