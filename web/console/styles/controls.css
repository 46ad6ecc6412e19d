.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-block-size: 44px;
  padding: 8px 16px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: none;
  color: var(--text);
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}

.button:active {
  opacity: 0.7;
}

.button[aria-disabled='true'] {
  cursor: progress;
}

.button-plain,
.pill {
  border-color: var(--outline);
  background: var(--page);
}

.button-quiet,
.button-icon {
  padding-inline: 11px;
  color: var(--second);
}

.button-icon {
  flex: none;
}

.button-plain:hover,
.button-quiet:hover,
.button-icon:hover,
.pill:hover {
  background: var(--raised);
  color: var(--text);
}

.pill {
  border-radius: 24px;
}

.button-main,
.pill[aria-pressed='true'] {
  background: var(--inverse);
  color: var(--on-inverse);
}

.button-accent {
  min-block-size: 48px;
  background: var(--orange);
  color: var(--on-fill);
  font-size: 1rem;
  font-weight: 600;
}

.button-danger {
  background: var(--deep-orange);
  color: var(--on-fill);
}

.chip {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 4px;
  color: var(--on-fill);
  font-size: 0.75rem;
  font-weight: 500;
}

.chip-plain {
  background: var(--raised);
  color: var(--second);
}

.chip-good {
  background: var(--sage);
}

.chip-attention {
  background: var(--orange);
}

.chip-bad {
  background: var(--danger-wash);
  color: var(--danger);
}

.progress {
  display: grid;
  gap: 4px;
}

.progress progress {
  inline-size: 100%;
  accent-color: var(--sage);
}
