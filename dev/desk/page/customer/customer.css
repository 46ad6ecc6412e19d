.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(190px, 1fr));
  gap: 8px;
}

.fields label {
  color: var(--second);
  font-size: 13px;
}

.fields :is(input, select),
.composer input {
  width: 100%;
  height: 44px;
  padding-inline: 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--page);
  color: var(--text);
  font-size: 16px;
}

.links {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 12px;
  color: var(--second);
  font-size: 13px;
}

.links button {
  min-width: 24px;
  min-height: 24px;
  text-decoration: underline;
}

/* A reversed column stays at its end as messages arrive. */
.chat {
  display: flex;
  flex-direction: column-reverse;
  height: clamp(300px, 100vh - 510px, 640px);
  padding: 0 12px 8px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--page);
}

.chat:has(.empty) {
  justify-content: center;
}

.message {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  margin-block-start: 8px;
}

.message.customer {
  align-items: flex-end;
}

.message .pills:not(:empty) {
  margin-block-start: 8px;
}

.message .links {
  font-size: 11px;
}

.message.customer .links span {
  order: 1;
}

@media (hover: hover) {
  .message:not(:hover, :focus-within, :last-child) .links button {
    opacity: 0;
  }
}

.bubble {
  display: grid;
  gap: 6px;
  max-width: 85%;
  padding: 10px 14px;
  border-radius: 20px 20px 20px 6px;
  background: var(--raised);
  font-size: 15px;
  white-space: pre-wrap;
}

.customer .bubble {
  border-radius: 20px 20px 6px;
  background: var(--inverse);
  color: var(--on-inverse);
}

.bubble :is(img, video, audio) {
  max-width: 220px;
  border-radius: 12px;
}

.quote {
  padding-inline-start: 8px;
  border-inline-start: 3px solid var(--orange);
  font-size: 13px;
}

.bubble .quote {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.composer {
  display: flex;
  gap: 8px;
}

.composer input {
  padding-inline: 16px;
  border-radius: 22px;
}

summary {
  padding-block: 4px;
  cursor: pointer;
}

details .pills {
  margin-block-start: 8px;
}
