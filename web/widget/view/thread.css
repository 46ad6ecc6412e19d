/* A reversed column opens at its end, and stays there as messages arrive. */
.thread {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  overscroll-behavior: contain;
  outline-offset: -2px;
  scrollbar-width: thin;
}

.thread > div {
  flex: 1 0 auto;
  padding: 4px 18px 12px;
}

.greeting {
  display: grid;
  gap: 8px;
  padding-block: 32px 12px;
}

.greeting .icon {
  width: 32px;
  height: 32px;
}

.greeting h3 {
  font-size: 28px;
  line-height: 40px;
  overflow-wrap: anywhere;
}

.greeting p {
  color: var(--second);
}

.earlier {
  display: block;
  margin: 12px auto 0;
}

.entry {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 4px;
  margin-block-start: 12px;
}

.author {
  display: flex;
  align-items: center;
  gap: 6px;
  font-size: 14px;
  line-height: 20px;
}

.author b {
  font-weight: 600;
}

.icon-agent {
  width: 16px;
  height: 16px;
  fill: var(--accent);
  stroke: none;
}

.body {
  max-width: 100%;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.body:lang(ar) {
  line-height: 26px;
}

/* A phone number stays on one line where it fits. */
.body span {
  display: inline-block;
}

.body a {
  color: inherit;
}

.from-staff .body,
.from-customer .body {
  max-width: 80%;
  padding: 10px 16px;
  border-radius: 20px;
}

.from-staff .body {
  background: var(--raised);
}

.from-customer {
  align-items: flex-end;
}

.from-customer .body {
  background: var(--inverse);
  color: var(--on-inverse);
}

/* The tail follows the panel's direction, while the text inside follows its own. */
.panel[dir='ltr'] .from-staff .body,
.panel[dir='rtl'] .from-customer .body {
  border-bottom-left-radius: 6px;
}

.panel[dir='rtl'] .from-staff .body,
.panel[dir='ltr'] .from-customer .body {
  border-bottom-right-radius: 6px;
}

/* The bubble says "you" to the eye; this says it to a screen reader. */
.from-customer .author {
  position: absolute;
  clip-path: inset(50%);
}

.caption {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--faint);
  font-size: 11px;
  line-height: 16px;
}

.refusal {
  color: var(--danger);
  font-size: 13px;
  line-height: 18px;
}

.link {
  color: var(--text);
  font-size: 13px;
  text-decoration: underline;
}

.caption .link {
  flex: none;
}

/* A fixed frame, so that nothing jumps when the photo arrives. */
.photo {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 240px;
  height: 180px;
  border-radius: 20px;
  background: var(--raised);
  color: var(--faint);
}

.photo a,
.photo img {
  display: block;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  object-fit: cover;
}

.choices:not(:empty) {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-block-start: 12px;
}
