/* A dialog floats in the middle, and on a narrow screen rises from the bottom as the app's do. */
.dialog {
  inline-size: min(100% - 32px, 37rem);
  max-inline-size: none;
  max-block-size: calc(100dvh - 48px);
  margin: auto;
  padding: 0;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--page);
  color: var(--text);
  animation: rise 240ms ease-out;
}

.dialog[open],
.dialog-form {
  display: flex;
  flex-direction: column;
  min-block-size: 0;
}

.dialog::backdrop {
  background: rgb(0 0 0 / 60%);
}

html:has(.dialog[open]) {
  overflow: hidden;
}

.dialog-question {
  inline-size: min(100% - 32px, 28rem);
}

.dialog-head {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding-block: 20px 4px;
  padding-inline: 24px 16px;
}

.dialog-head h2 {
  font-size: 1.5rem;
  font-weight: 700;
  line-height: 1.35;
}

.dialog-body {
  grid-auto-rows: max-content;
  display: grid;
  gap: 16px;
  padding: 8px 24px 24px;
  overflow-y: auto;
  outline-offset: -2px;
}

.dialog-foot {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 8px;
  padding: 16px 24px;
  border-block-start: 1px solid var(--border);
}

.dialog-foot > .button {
  min-inline-size: 6rem;
}

.dialog-foot > :not(.button) {
  inline-size: 100%;
}

@media (width < 40rem) {
  .dialog-sheet {
    inline-size: 100%;
    max-block-size: calc(100dvh - 16px);
    margin-block-end: 0;
    border-end-start-radius: 0;
    border-end-end-radius: 0;
  }

  .dialog-head,
  .dialog-body,
  .dialog-foot {
    padding-inline: 16px;
  }

  .dialog-foot > .button {
    flex: auto;
  }
}
