/* The colours of LOOK.md, for a page or for a shadow root. */
:root,
:host > * {
  color-scheme: light dark;
  --orange: #efa04e;
  --deep-orange: #e07042;
  --sage: #8e9a7c;
  --on-fill: #0a0a0a;

  --page: #ffffff;
  --card: #fafafa;
  --raised: #f0f0f0;
  --inverse: #000000;
  --danger-wash: #fcf1ec;
  --border: #e5e5e5;
  --outline: #d9d9d9;
  --text: #0a0a0a;
  --second: #666666;
  --faint: #6b6b6b;
  --accent: #a2590f;
  --danger: #b54a1e;
  --calm: #656f56;
  --on-inverse: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root,
  :host > * {
    --page: #242424;
    --card: #2a2a2a;
    --raised: #383838;
    --inverse: #ffffff;
    --danger-wash: #3e2e28;
    --border: #333333;
    --outline: #4a4a4a;
    --text: #e5e5e5;
    --second: #b8b8b8;
    --faint: #a1a1a1;
    --accent: #efa04e;
    --danger: #e58962;
    --calm: #9aa58a;
    --on-inverse: #000000;
  }
}
