.field {
  display: grid;
  align-content: start;
  gap: 4px;
}

.field label,
.switch,
legend {
  padding: 0;
  font-weight: 500;
}

.field :is(input, select, textarea),
.search input {
  inline-size: 100%;
  min-block-size: 48px;
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--page);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
  outline-offset: -1px;
  text-overflow: ellipsis;
}

.field textarea {
  min-block-size: 7rem;
  resize: vertical;
}

.field [aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.pair,
.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 16px;
}

:is(.pair, .filters) > .field {
  flex: 1 1 10rem;
}

.filters > .field:has(select) {
  flex-basis: 18rem;
}

/* A button beside a field lines up with the box, under the label. */
:is(.filters, .shift) > .button {
  min-block-size: 48px;
  margin-block-start: calc(1lh + 4px);
}

.search,
.select {
  position: relative;
}

:is(.search, .select) .icon {
  position: absolute;
  inset-block: 0;
  margin-block: auto;
  color: var(--faint);
  pointer-events: none;
}

.select .icon {
  inset-inline-end: 12px;
}

.select select {
  padding-inline-end: 40px;
  appearance: none;
}

.search .icon {
  inset-inline-start: 16px;
}

.search input {
  padding-inline-start: 48px;
}

.search input::placeholder {
  color: var(--faint);
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  min-block-size: 44px;
  cursor: pointer;
}

.switch input {
  flex: none;
  inline-size: 48px;
  block-size: 28px;
  padding: 3px;
  border: 1px solid var(--faint);
  border-radius: 14px;
  appearance: none;
  cursor: inherit;
}

.switch input::before {
  content: '';
  display: block;
  inline-size: 20px;
  block-size: 20px;
  border-radius: 50%;
  background: var(--faint);
}

.switch input:checked {
  border-color: var(--inverse);
  background: var(--inverse);
}

.switch input:checked::before {
  margin-inline-start: auto;
  background: var(--on-inverse);
}

.swatches {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  padding: 4px 0 0;
  border: 0;
}

.swatches input {
  inline-size: 44px;
  block-size: 44px;
  padding: 4px;
  border: 2px solid transparent;
  border-radius: 50%;
  background: currentColor content-box;
  appearance: none;
  cursor: pointer;
  forced-color-adjust: none;
}

.swatches input:checked {
  border-color: var(--text);
}

.shifts {
  display: grid;
  gap: 4px;
  padding-block-start: 8px;
  border-block-start: 1px solid var(--border);
}

.shifts-head {
  display: flex;
  align-items: center;
  gap: 8px;
  min-block-size: 44px;
}

.shifts-head > :not(h3) {
  flex: none;
}

.shifts-head .button {
  margin-inline-start: auto;
}

.shift {
  display: grid;
  grid-template-columns: 1fr 1fr auto;
  align-items: start;
  gap: 8px;
}

.shift label {
  color: var(--second);
  font-weight: 400;
}

/* On a small phone the clock icon would cover AM and PM. */
@media (width < 24rem) {
  .shift ::-webkit-calendar-picker-indicator {
    display: none;
  }
}
