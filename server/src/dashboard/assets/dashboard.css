/* Tokens. The colours are the app's, from src/themes/colors.js. */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url(inter-latin-wght-normal.woff2) format('woff2');
}

:root {
  color-scheme: light dark;
  --app-bar: #0a3a6b;
  --on-app-bar: #fff;
  --on-app-bar-variant: #c9daee;
  --app-bar-field: rgb(255 255 255 / 12%);
  --accent: #f5b425;
  --primary: #0a4a8a;
  --on-primary: #fff;
  --primary-container: #e4eef9;
  --background: #f3f5f8;
  --surface: #fff;
  --surface-header: #f8f9fb;
  --on-surface: #101828;
  --on-surface-variant: #4a5568;
  --on-surface-subtle: #646e80;
  --outline: #8b95a5;
  --outline-variant: #e2e6ec;
  --violet: #5b34b8;
  --violet-fill: #ede7fc;
  --blue: #1d4ed8;
  --blue-fill: #e3ecfd;
  --teal: #05636e;
  --teal-fill: #d8f3f2;
  --amber: #8a4b05;
  --amber-fill: #fdefcb;
  --green: #17663a;
  --green-fill: #ddf4e4;
  --red: #b3141b;
  --red-fill: #fde5e4;
  --gray-fill: #eaedf2;
  --radius: 12px;
  --control-radius: 10px;
  --control-height: 44px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --app-bar: #111c2b;
    --on-app-bar-variant: #b4becd;
    --primary: #7db4f0;
    --on-primary: #06203c;
    --primary-container: #17304d;
    --background: #0b1119;
    --surface: #161f2c;
    --surface-header: #1b2534;
    --on-surface: #f2f5f9;
    --on-surface-variant: #b4becd;
    --on-surface-subtle: #94a0b2;
    --outline: #66748a;
    --outline-variant: #263244;
    --violet: #c4b0fa;
    --violet-fill: #2c2250;
    --blue: #9dbeff;
    --blue-fill: #1a2c52;
    --teal: #6fdad6;
    --teal-fill: #0f3639;
    --amber: #f8cb6b;
    --amber-fill: #3d2e0e;
    --green: #7fdca2;
    --green-fill: #123522;
    --red: #ffa29d;
    --red-fill: #46191a;
    --gray-fill: #242f3f;
  }
}

/* Elements */

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--on-surface);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  /* Inter would draw a typed 4x7 as 4×7. */
  font-variant-ligatures: no-contextual;
  overflow-wrap: break-word;
}
h1,
h2,
h3,
p,
ul,
ol {
  margin: 0;
}
h1 {
  font-size: 1.625rem;
  line-height: 1.25;
  letter-spacing: -0.01em;
  overflow-wrap: anywhere;
}
h2,
h3 {
  font-size: 1rem;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
small {
  font-size: 0.8125rem;
}
a {
  color: var(--primary);
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
button,
summary {
  cursor: pointer;
}
hr {
  width: 100%;
  margin: 0;
  border: 0;
  border-top: 1px solid var(--outline-variant);
}
progress {
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--gray-fill);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--primary);
}
progress::-moz-progress-bar {
  background: var(--primary);
}
:focus-visible {
  outline: 3px solid var(--focus, var(--primary));
  outline-offset: 2px;
}

/* Text and layout helpers */

.icon {
  flex: none;
  width: 1.1em;
  height: 1em;
  fill: currentcolor;
  vertical-align: -0.125em;
}
.muted {
  color: var(--on-surface-variant);
  font-size: 0.875rem;
}
.text-green {
  color: var(--green);
}
.text-amber {
  color: var(--amber);
}
.text-red {
  color: var(--red);
}
.text-blue {
  color: var(--blue);
}
.text-teal {
  color: var(--teal);
}
.text-violet {
  color: var(--violet);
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
.skip-link {
  position: absolute;
  z-index: 2;
  margin: 8px;
  padding: 12px;
  border-radius: var(--control-radius);
  background: var(--surface);
}
.stack,
.content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-content: start;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 320px), 1fr));
  gap: 16px;
  align-items: start;
}
.section-heading {
  margin: 8px 0 -6px;
}
.narrow {
  max-width: 720px;
}
.actions,
.pagination {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  align-items: center;
}
.actions-end {
  justify-content: flex-end;
}
.actions-spread {
  justify-content: space-between;
}
.actions-sticky {
  position: sticky;
  bottom: 0;
  margin-inline: -4px;
  padding: 12px 4px;
  background: var(--background);
}

/* Keeps a focused control clear of the sticky row. */
html:has(.actions-sticky) {
  scroll-padding-bottom: 140px;
}

.pagination {
  justify-content: center;
}

/* Frame */

.frame {
  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
  min-height: 100vh;
  background: linear-gradient(to right, var(--app-bar) 232px, transparent 0);
}
.sidebar {
  --focus: var(--accent);
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 28px 12px 16px;
  overflow-y: auto;
  background: var(--app-bar);
  color: var(--on-app-bar);
}
.brand {
  display: flex;
  gap: 10px;
  align-items: center;
  padding: 0 12px;
  color: var(--on-app-bar);
  font-size: 1.25rem;
  font-weight: 700;
  text-decoration: none;
}
.navigation {
  display: grid;
  gap: 2px;
}
.navigation a {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: var(--control-height);
  padding: 0 12px;
  border-radius: var(--control-radius);
  color: var(--on-app-bar-variant);
  font-weight: 500;
  text-decoration: none;
}
.navigation a:hover,
.navigation a[aria-current],
.account summary:hover {
  background: var(--app-bar-field);
  color: var(--on-app-bar);
}
.navigation a[aria-current] {
  font-weight: 600;
}
.account {
  position: relative;
  min-width: 0;
  margin-top: auto;
}
.account summary {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  padding: 6px 10px;
  border-radius: var(--control-radius);
  list-style: none;
}
.account summary::-webkit-details-marker {
  display: none;
}
.account .person-text > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.account .person small {
  color: var(--on-app-bar-variant);
}
.menu {
  --focus: var(--primary);
  position: absolute;
  right: 0;
  bottom: calc(100% + 6px);
  z-index: 1;
  width: 208px;
  padding: 6px;
  border: 1px solid var(--outline-variant);
  border-radius: var(--radius);
  background: var(--surface);
  box-shadow: 0 8px 24px rgb(0 0 0 / 25%);
}
.menu a,
.menu button {
  display: flex;
  gap: 10px;
  align-items: center;
  width: 100%;
  min-height: var(--control-height);
  padding: 0 10px;
  border: 0;
  border-radius: 8px;
  background: none;
  color: var(--on-surface);
  text-decoration: none;
}
.menu a:hover,
.menu button:hover {
  background: var(--primary-container);
}
.content {
  width: 100%;
  max-width: 1160px;
  padding: 28px 32px 48px;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 16px;
  align-items: center;
  justify-content: space-between;
}
.back-link {
  display: inline-block;
  margin-top: -12px;
  padding: 12px 12px 10px 0;
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
.entry {
  --focus: var(--accent);
  display: flex;
  flex-direction: column;
  gap: 24px;
  align-items: center;
  min-height: 100vh;
  padding: 12vh 16px 32px;
  background: var(--app-bar);
}
.entry .card {
  --focus: var(--primary);
  width: 100%;
  max-width: 420px;
  padding: clamp(20px, 6vw, 32px);
}
.entry h1 {
  font-size: 1.375rem;
}
.entry > .language-link {
  padding: 12px;
  color: var(--on-app-bar-variant);
  text-decoration: none;
}

/* Cards, chips and notices */

.card {
  padding: 16px;
  border: 1px solid var(--outline-variant);
  border-radius: var(--radius);
  background: var(--surface);
  box-shadow: 0 1px 2px rgb(16 24 40 / 5%);
}
.stats {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  gap: 12px;
}
.stats.stats-wide {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 200px), 1fr));
}
.stat strong {
  display: block;
  font-size: 1.625rem;
  font-weight: 700;
  line-height: 1.25;
}
.chip {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 12px;
  font-size: 0.8125rem;
  font-weight: 600;
}
.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--control-radius);
  font-size: 0.875rem;
  overflow-wrap: anywhere;
}
.notice .icon,
.field-error .icon {
  margin-top: 0.22em;
}
.notice a {
  color: inherit;
  font-weight: 600;
}
.tone-gray {
  background: var(--gray-fill);
  color: var(--on-surface-variant);
}
.tone-violet {
  background: var(--violet-fill);
  color: var(--violet);
}
.tone-teal {
  background: var(--teal-fill);
  color: var(--teal);
}
.tone-blue,
.notice-info {
  background: var(--blue-fill);
  color: var(--blue);
}
.tone-green,
.notice-success {
  background: var(--green-fill);
  color: var(--green);
}
.tone-amber,
.notice-warning {
  background: var(--amber-fill);
  color: var(--amber);
}
.tone-red,
.notice-error {
  background: var(--red-fill);
  color: var(--red);
}
.icon-tile,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  background: var(--primary-container);
  color: var(--primary);
}
.icon-tile {
  width: 44px;
  height: 44px;
  border-radius: var(--radius);
  font-size: 1.125rem;
}
.avatar {
  width: 36px;
  height: 36px;
  border-radius: 50%;
  font-size: 0.8125rem;
  font-weight: 600;
}
.person {
  display: flex;
  gap: 10px;
  align-items: center;
  min-width: 0;
  text-align: left;
}
.person-text {
  display: grid;
  line-height: 1.3;
  overflow-wrap: anywhere;
}
.person small {
  color: var(--on-surface-variant);
}
.empty-state {
  display: grid;
  gap: 8px;
  justify-items: center;
  padding: 40px 16px;
  text-align: center;
}
.empty-state p {
  max-width: 52ch;
}
.empty-state .actions {
  justify-content: center;
  margin-top: 8px;
}

/* A row has an optional tile, a text that takes the free width, and a trailing control. */
.rows:not(.card) {
  padding: 0;
}
.rows {
  list-style: none;
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 14px;
  align-items: center;
}
.row-text {
  flex: 1 1 160px;
  min-width: 0;
}
.rows > .row + .row {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--outline-variant);
}
.copy-box {
  display: flex;
  align-items: center;
  min-height: var(--control-height);
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: var(--control-radius);
  font-weight: 600;
  overflow-wrap: anywhere;
}
.copy-box button {
  flex: none;
  margin-right: -12px;
}
.copy-box [role='status']:not(:empty) {
  margin-left: 12px;
  color: var(--green);
  font-size: 0.8125rem;
}
.logo-preview {
  max-width: 200px;
  max-height: 96px;
  padding: 8px;
  border: 1px solid var(--outline-variant);
  border-radius: var(--control-radius);
  background: #fff;
}

/* Tables */

.table {
  position: relative;
  padding: 0;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 10px 16px;
  text-align: left;
}
thead th {
  background: var(--surface-header);
  color: var(--on-surface-variant);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.02em;
  text-transform: uppercase;
  white-space: nowrap;
}
tbody tr {
  border-top: 1px solid var(--outline-variant);
}
tbody th {
  font-weight: 600;
}
.number {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
.main-cell {
  width: 100%;
  overflow-wrap: anywhere;
}
.main-cell small {
  display: block;
  color: var(--on-surface-variant);
  font-weight: 400;
}
.wrap {
  min-width: 11em;
  overflow-wrap: anywhere;
}

th.wrap .muted {
  font-weight: 400;
}

.row-actions {
  padding-block: 2px;
  text-align: right;
  white-space: nowrap;
}

/* Buttons */

.button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-width: var(--control-height);
  min-height: var(--control-height);
  padding: 6px 16px;
  border: 1px solid transparent;
  border-radius: var(--control-radius);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.button:hover,
.choice:hover {
  box-shadow: inset 0 0 0 100px rgb(127 150 180 / 10%);
}
.button:active,
.choice:active {
  box-shadow: inset 0 0 0 100px rgb(127 150 180 / 25%);
}
.button-primary {
  background: var(--primary);
  color: var(--on-primary);
}
.button-secondary {
  background: var(--primary-container);
  color: var(--primary);
}
.button-danger {
  background: var(--red-fill);
  color: var(--red);
}
.button-text {
  padding-inline: 8px;
  background: none;
  color: var(--primary);
}
.button[aria-disabled] {
  color: var(--outline);
  cursor: default;
}
.inline-form {
  display: inline-block;
}
.choice {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding: 12px;
  border: 1px solid var(--outline);
  border-radius: var(--control-radius);
  background: none;
}

/* Forms */

.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 220px), 1fr));
  gap: 16px;
}
.field-grid-compact {
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 170px), 1fr));
  gap: 12px;
}
.field-grid-compact .field {
  overflow-wrap: anywhere;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  align-content: start;
}
.field label {
  font-size: 0.875rem;
  font-weight: 500;
}
.field input,
.field select,
.field textarea {
  width: 100%;
  min-height: var(--control-height);
  padding: 9px 12px;
  border: 1px solid var(--outline);
  border-radius: var(--control-radius);
  background: var(--surface);
  font-size: 1rem;
}
.field :focus-visible {
  outline-width: 2px;
  outline-offset: -1px;
}
.field select {
  padding-right: 34px;
  background: var(--surface) url(chevron.svg) right 12px center / 12px no-repeat;
  text-overflow: ellipsis;
  appearance: none;
}
.field textarea {
  resize: vertical;
}
.field ::placeholder {
  color: var(--on-surface-subtle);
}
.field :disabled,
.field [readonly] {
  background: var(--gray-fill);
  color: var(--on-surface-variant);
}
.field input[type='file'] {
  padding: 16px;
  border-style: dashed;
}
.field ::file-selector-button {
  min-height: 36px;
  margin-right: 12px;
  padding: 0 14px;
  border: 0;
  border-radius: 8px;
  background: var(--primary-container);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.field [aria-invalid] {
  --focus: var(--red);
  border-color: var(--red);
}
.field-hint,
.field-error {
  color: var(--on-surface-variant);
  font-size: 0.8125rem;
}
.field-error p {
  display: flex;
  gap: 6px;
  color: var(--red);
  font-weight: 500;
  overflow-wrap: anywhere;
}
.search-form {
  display: grid;
  grid-template-columns: minmax(0, 420px) max-content;
  gap: 10px;
  align-items: end;
}
/* A row has a field whose label is its number, and the buttons that move it. */
.sortable-rows {
  display: grid;
  gap: 8px;
  padding: 0;
}
.sortable-rows li {
  display: flex;
  flex-wrap: wrap;
  column-gap: 6px;
  justify-content: flex-end;
}
.sortable-rows .field {
  flex: 1 1 240px;
  grid-template-columns: 3ch minmax(0, 1fr);
  align-items: center;
}
.sortable-rows .field-error {
  grid-column: 2;
}
.checkbox {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: var(--control-height);
}
.checkbox input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--primary);
}

/* Phone width */

@media (max-width: 800px) {
  .frame {
    display: block;
    background: none;
  }
  .sidebar {
    position: static;
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    gap: 6px;
    align-items: center;
    height: auto;
    padding: 8px;
    overflow: visible;
  }
  .brand {
    padding: 0 8px;
  }
  .account {
    grid-area: 1 / 2;
    justify-self: end;
    max-width: 100%;
  }
  .account .avatar {
    display: none;
  }
  .account .person {
    font-size: 0.875rem;
    text-align: right;
  }
  .menu {
    top: calc(100% + 6px);
    bottom: auto;
  }
  .navigation {
    grid-column: 1 / -1;
    grid-template-columns: repeat(auto-fit, minmax(max(72px, 22%), 1fr));
  }
  .navigation a {
    flex-direction: column;
    gap: 4px;
    justify-content: flex-start;
    padding: 8px 2px 6px;
    font-size: 0.75rem;
    line-height: 1.2;
    text-align: center;
  }
  .navigation .icon {
    font-size: 1rem;
  }
  .content {
    padding: 20px 16px 40px;
  }
}

@media (max-width: 600px) {
  .actions > *,
  .actions .inline-form .button {
    flex-grow: 1;
  }
  .actions > .inline-form {
    display: flex;
  }
  .stat:nth-child(odd):last-child {
    grid-column: 1 / -1;
  }
  .stats {
    grid-template-columns: 1fr 1fr;
  }
  .table-stacked thead {
    display: none;
  }
  .table-stacked tbody tr {
    display: grid;
    padding: 10px 16px;
  }
  .table-stacked tbody tr:first-child {
    border-top: 0;
  }
  .table-stacked td,
  .table-stacked th {
    padding: 4px 0;
    overflow-wrap: anywhere;
  }
  .table-stacked td:empty {
    display: none;
  }

  .table-stacked [data-label] {
    display: flex;
    gap: 12px;
    align-items: center;
    justify-content: space-between;
    text-align: right;
  }
  .table-stacked [data-label]::before {
    flex: none;
    content: attr(data-label);
    color: var(--on-surface-variant);
    font-size: 0.8125rem;
  }
}
