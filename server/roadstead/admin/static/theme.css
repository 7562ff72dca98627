/* The brand's fonts and colours, and the defaults of plain elements. */

@font-face {
  font-family: Montserrat;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/montserrat-latin-ext-600-normal.woff2') format('woff2');
  unicode-range: U+0100-02BA, U+1E00-1EFF, U+20A0-20AB, U+20AD-20C0;
}

@font-face {
  font-family: Montserrat;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/montserrat-latin-600-normal.woff2') format('woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2212;
}

@font-face {
  font-family: Montserrat;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/montserrat-latin-ext-700-normal.woff2') format('woff2');
  unicode-range: U+0100-02BA, U+1E00-1EFF, U+20A0-20AB, U+20AD-20C0;
}

@font-face {
  font-family: Montserrat;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/montserrat-latin-700-normal.woff2') format('woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2212;
}

:root {
  color-scheme: light dark;
  --header: #0e2538;
  --on-header: #ffffff;
  --on-header-muted: #c3ccd6;
  --header-raised: #ffffff1a;
  --gold: #d4af37;
  --on-gold: #1a2b4c;
  --gold-gradient: linear-gradient(90deg, #e6c757, #c9a227);
  --page: #f4f5f7;
  --card: #ffffff;
  --text: #1a2b4c;
  --text-muted: #666e76;
  --link: #2f6089;
  --accent: #856c1d;
  --accent-tint: #faf4df;
  --divider: #e9ecef;
  --field-border: #818d9a;
  --success: #1f6b40;
  --success-fill: #e3f3ea;
  --waiting: #7a5d10;
  --waiting-fill: #faf4df;
  --info: #2f6089;
  --info-fill: #e4eef7;
  --neutral: #495057;
  --neutral-fill: #e9ecef;
  --error: #b80f31;
  --error-fill: #fde7eb;
  --text-font: -apple-system, 'Segoe UI', Roboto, 'Helvetica Neue', Arial, sans-serif;
  --heading-font: Montserrat, var(--text-font);
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: #081826;
    --page: #0e2538;
    --card: #16324a;
    --text: #f4f5f7;
    --text-muted: #aab6c3;
    --link: #9cc8ee;
    --accent: #d4af37;
    --accent-tint: #23425b;
    --divider: #28465f;
    --success: #8fdcae;
    --success-fill: #17432f;
    --waiting: #ecd27c;
    --waiting-fill: #4b3f1c;
    --info: #a9d0f2;
    --info-fill: #1c4365;
    --neutral: #d3dae1;
    --neutral-fill: #2c465c;
    --error: #ffa9b8;
    --error-fill: #571f2d;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font: 15px/1.5 var(--text-font);
  overflow-wrap: anywhere;
}

h1,
h2,
h3 {
  font-family: var(--heading-font);
  font-weight: 600;
  line-height: 1.3;
}

h1 {
  font-size: 26px;
  font-weight: 700;
}

h2 {
  font-size: 17px;
}

h3 {
  font-size: 14px;
}

strong {
  font-weight: 600;
}

ul {
  padding: 0;
  list-style: none;
}

hr {
  width: 100%;
  border: 0;
  border-top: 1px solid var(--divider);
}

a {
  color: var(--link);
  font-weight: 600;
  text-decoration: none;
}

a:hover,
p > a {
  text-decoration: underline;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.muted {
  color: var(--text-muted);
}

.hint {
  color: var(--text-muted);
  font-size: 13px;
}

.prose {
  white-space: pre-line;
}

.no-wrap {
  white-space: nowrap;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
}

.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
