/* Sizes are in px throughout: the page decides what a rem is. */
:host {
  all: initial !important;
}

:host::before,
:host::after,
[hidden] {
  display: none !important;
}

* {
  box-sizing: border-box;
  margin: 0;
}

.widget {
  color: var(--text);
  font:
    400 16px/24px system-ui,
    sans-serif;
  -webkit-text-size-adjust: 100%;
}

@media print {
  .widget {
    display: none;
  }
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

button {
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.round,
.launcher {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 50%;
}

.pill {
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 22px;
  font-size: 14px;
}

@media (hover: hover) {
  .pill:hover,
  .round:not(.send):hover {
    background: var(--raised);
  }
}

.launcher,
dialog {
  position: fixed;
  z-index: 2147483647;
  inset: auto;
  inset-block-end: max(20px, env(safe-area-inset-bottom));
  inset-inline-end: 20px;
}

.launcher {
  width: 60px;
  height: 60px;
  background: var(--orange);
  color: var(--on-fill);
}

.launcher .icon {
  width: 30px;
  height: 30px;
}

.badge:empty {
  display: none;
}

.badge {
  position: absolute;
  inset-block-start: -4px;
  inset-inline-end: -4px;
  min-width: 24px;
  padding: 0 6px;
  border-radius: 12px;
  outline: 2px solid var(--page);
  background: var(--inverse);
  color: var(--on-inverse);
  font-size: 13px;
  font-weight: 600;
}

dialog {
  width: 392px;
  max-width: none;
  height: min(660px, 100dvh - 40px);
  max-height: none;
  padding: 0;
  overflow: hidden;
  border: 1px solid var(--outline);
  border-radius: 20px;
  background: var(--page);
  color: inherit;
  font-family: MiftahReadex, system-ui, sans-serif;
}

dialog:modal {
  inset: var(--miftah-top, 0) 0 auto;
  width: 100%;
  height: var(--miftah-height, 100dvh);
  padding: env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom)
    env(safe-area-inset-left);
  border: 0;
  border-radius: 0;
}

dialog::backdrop {
  background: var(--page);
}

@media (prefers-reduced-motion: no-preference) {
  dialog {
    animation: rise 240ms ease-out;
  }
}

@keyframes rise {
  from {
    opacity: 0;
    translate: 0 16px;
  }
}

.panel {
  display: flex;
  flex-direction: column;
  height: 100%;
}

.head {
  display: flex;
  align-items: center;
  gap: 4px;
  padding-block: 8px;
  padding-inline: 18px 8px;
  border-block-end: 1px solid var(--border);
}

.head > div {
  flex: 1;
  min-width: 0;
}

.head h2,
.head p {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.head h2 {
  font-size: 20px;
  line-height: 32px;
}

.head p {
  color: var(--second);
  font-size: 13px;
}

.banner:not(:empty) {
  padding: 8px 18px;
  background: var(--raised);
  font-size: 13px;
  line-height: 20px;
}
