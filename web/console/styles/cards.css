.card {
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
}

.card > * + *,
.row + .row {
  border-block-start: 1px solid var(--border);
}

.card-head {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-block-size: 60px;
  padding-block: 8px;
  padding-inline: 16px 8px;
}

.card-body {
  padding: 16px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 22rem), 1fr));
  gap: 16px;
}

.facts {
  padding: 8px 16px;
}

.facts > div {
  display: flex;
  justify-content: space-between;
  gap: 24px;
  padding-block: 8px;
}

.facts dt {
  flex: none;
  max-inline-size: 65%;
  color: var(--second);
}

.facts dd {
  font-weight: 500;
  text-align: end;
}

.rows {
  padding: 0;
  list-style: none;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-block-size: 60px;
  padding: 12px 16px;
}

.row-content {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 16px;
}

.row-words {
  flex: 1 1 14rem;
}

.row-title {
  font-size: 1rem;
  font-weight: 500;
}

/* Each detail has a dot before it. The one that would open a line falls outside, and is cut off. */
.row-details {
  display: flex;
  flex-wrap: wrap;
  column-gap: 20px;
  overflow-x: clip;
  color: var(--second);
  font-size: 0.8125rem;
}

.row-details > span {
  position: relative;
}

.row-details > span::before {
  content: '·';
  position: absolute;
  inset-inline-start: -12px;
}

.row-text {
  inline-size: fit-content;
  margin-block-start: 4px;
  white-space: pre-line;
}

.row-chips {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.row-buttons {
  display: flex;
  flex: none;
  margin-block: -8px;
  margin-inline-end: -8px;
}

.avatar {
  display: grid;
  flex: none;
  place-content: center;
  inline-size: 36px;
  block-size: 36px;
  border-radius: 50%;
  background: var(--sage);
  color: var(--on-fill);
  font-weight: 600;
  text-transform: uppercase;
}

.avatar[data-active='false'] {
  background: var(--raised);
  color: var(--second);
}

.dot {
  flex: none;
  border: 6px solid;
  border-radius: 50%;
}

.snippet {
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--raised);
  font-size: 0.8125rem;
  user-select: all;
}

.empty {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 40px 24px;
  color: var(--second);
  text-align: center;
}

.empty > .icon {
  --icon-size: 64px;
  color: var(--outline);
}

@media (width < 24rem) {
  .avatar {
    display: none;
  }
}
