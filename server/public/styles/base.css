/* Of two faces of one weight, the later is used for its unicode-range and loads only when a page needs it. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url(../fonts/inter-400.woff2);
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url(../fonts/inter-600.woff2);
}
@font-face {
  font-family: Literata;
  font-weight: 600;
  font-display: swap;
  src: url(../fonts/literata-600.woff2);
}
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url(../fonts/inter-400-extended.woff2);
  unicode-range: U+100-17F, U+218-21B, U+20A0-20AB, U+20AD-20BF;
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url(../fonts/inter-600-extended.woff2);
  unicode-range: U+100-17F, U+218-21B, U+20A0-20AB, U+20AD-20BF;
}
@font-face {
  font-family: Literata;
  font-weight: 600;
  font-display: swap;
  src: url(../fonts/literata-600-extended.woff2);
  unicode-range: U+100-17F, U+218-21B;
}

:root {
  color-scheme: light dark;
  --background: #fdfcf7;
  --surface: #ffffff;
  --surface-tinted: #f4f0e6;
  --border: #e6e2d8;
  --control-border: #8491a5;
  --text: #0f172a;
  --text-secondary: #556275;
  --inverse: #0f172a;
  --accent: #f0cb6f;
  --primary: #4f46e5;
  --primary-text: #4338ca;
  --primary-container: #eef2ff;
  --success: #047857;
  --success-container: #d1fae5;
  --warning: #92400e;
  --warning-container: #fef3c7;
  --danger: #be123c;
  --danger-container: #ffe4e6;
  --serif: Literata, Georgia, serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --surface: #1e293b;
    --surface-tinted: #293548;
    --border: #334155;
    --text: #f1f5f9;
    --text-secondary: #a3b1c6;
    --inverse: #020617;
    --primary-text: #a5b4fc;
    --primary-container: #2b2f63;
    --success: #6ee7b7;
    --success-container: #0b3f36;
    --warning: #fcd34d;
    --warning-container: #4a3410;
    --danger: #fda4af;
    --danger-container: #54192c;
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.55 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3 {
  font-family: var(--serif);
  font-weight: 600;
  line-height: 1.2;
}

h1 {
  font-size: clamp(1.875rem, 1.4rem + 2vw, 2.75rem);
}

h2 {
  font-size: clamp(1.5rem, 1.3rem + 1vw, 2rem);
}

h3,
.columns h2 {
  font-size: 1.3125rem;
}

strong {
  font-weight: 600;
}

address {
  font-style: normal;
}

ul,
ol {
  padding: 0;
  list-style: none;
}

a {
  color: var(--primary-text);
  text-underline-offset: 3px;
}

:focus-visible {
  outline: 3px solid #6366f1;
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1.375rem;
  height: 1.375rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.muted {
  color: var(--text-secondary);
  font-weight: 400;
}

.small-print {
  display: block;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.multiline {
  white-space: pre-line;
}

.eyebrow {
  color: var(--primary-text);
  font-size: 0.875rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 8px;
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.notice {
  padding: 14px 18px;
  border-radius: 14px;
}

.success {
  background: var(--success-container);
  color: var(--success);
}

.warning {
  background: var(--warning-container);
  color: var(--warning);
}

.danger {
  background: var(--danger-container);
  color: var(--danger);
}

.neutral {
  background: var(--primary-container);
  color: var(--primary-text);
}
