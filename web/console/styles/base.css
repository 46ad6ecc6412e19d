/* Type, and the few classes that any page may use. Sides are always start and end. */
* {
  box-sizing: border-box;
  margin: 0;
  min-inline-size: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    0.875rem/1.5 'Readex Pro Variable',
    sans-serif;
  overflow-wrap: anywhere;
}

body:lang(ar) {
  line-height: 1.65;
}

h1 {
  font-size: 1.75rem;
}

h2,
h3 {
  font-size: 1rem;
  font-weight: 600;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.second {
  color: var(--second);
}

.hint,
.error {
  color: var(--second);
  font-size: 0.8125rem;
}

.error {
  color: var(--danger);
}

.stack {
  display: grid;
  gap: 16px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.centred {
  justify-content: center;
  text-align: center;
}

.icon,
.spinner {
  display: inline-block;
  flex: none;
  inline-size: var(--icon-size, 20px);
  block-size: var(--icon-size, 20px);
}

.icon {
  background: currentColor;
  mask-size: contain;
  forced-color-adjust: preserve-parent-color;
}

.spinner {
  --icon-size: 20px;
  border: 2px solid;
  border-inline-end-color: transparent;
  border-radius: 50%;
  animation: spin 800ms linear infinite;
}

.problem {
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--danger-wash);
  color: var(--danger);
}

.toast {
  position: fixed;
  inset: auto 16px 24px;
  inline-size: fit-content;
  margin-inline: auto;
  padding: 12px 24px;
  border-radius: 24px;
  background: var(--inverse);
  color: var(--on-inverse);
  pointer-events: none;
  animation: rise 240ms ease-out;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@keyframes rise {
  from {
    translate: 0 16px;
  }
}

@media (prefers-reduced-motion: reduce) {
  .toast,
  dialog.dialog {
    animation: none;
  }
}
