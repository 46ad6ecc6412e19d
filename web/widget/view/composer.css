.composer {
  padding: 4px 12px 12px;
}

.problem:not(:empty) {
  margin-block-end: 8px;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--danger-wash);
  color: var(--danger);
  font-size: 13px;
  line-height: 20px;
}

.box {
  display: flex;
  align-items: flex-end;
  padding: 2px;
  border: 1px solid var(--outline);
  border-radius: 25px;
}

.box:has(textarea:focus) {
  border-color: var(--text);
}

/* Under 16px, an iPhone zooms the page when the field takes the focus. */
textarea {
  flex: 1;
  min-width: 0;
  max-height: 120px;
  padding: 10px 14px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  field-sizing: content;
  resize: none;
  scrollbar-width: thin;
}

textarea:focus-visible {
  outline: 0;
}

textarea::placeholder {
  color: var(--faint);
}

.box .round {
  color: var(--second);
}

.box .send {
  padding: 4px;
  background: var(--inverse) content-box;
  color: var(--on-inverse);
}

.box .send:disabled {
  background-color: var(--raised);
  color: var(--faint);
  cursor: default;
}
