:root {
  color-scheme: light dark;
  --gutter: max(1rem, 50vw - 34rem);
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 1.25rem;
  padding: 2.5rem var(--gutter) 5rem;
  background: linear-gradient(135deg, var(--header-start), var(--header-end));
  color: var(--on-fill);
  print-color-adjust: exact;
}

header img {
  width: 4rem;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1.25rem;
  margin-top: -3rem;
  padding: 0 var(--gutter) 3rem;
}

h1 {
  margin: 0;
  font-size: clamp(1.375rem, 4vw, 2rem);
  line-height: 1.25;
}

h2 {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  margin: 0;
  font-size: 1.25rem;
}

p {
  max-width: 50rem;
  margin: 0.75rem 0 0;
}

p,
small,
dt,
th,
caption,
del,
.muted {
  color: var(--text-secondary);
}

small {
  display: block;
  font-size: 0.8125rem;
}

b,
summary,
th {
  font-weight: 600;
}

a {
  color: var(--primary);
}

del {
  margin-right: 0.5em;
}

code {
  display: inline-block;
  padding: 0 0.375rem;
  border-radius: 0.375rem;
  background: var(--surface-muted);
  color: var(--text);
  font-size: 0.875em;
}

.card {
  padding: clamp(1rem, 3vw, 1.75rem);
  border-radius: 1rem;
  background: var(--surface);
  box-shadow: 0 0 0 1px var(--border);
}

.tile {
  display: grid;
  flex: none;
  padding: 0.5rem;
  border-radius: 0.75rem;
}

.icon {
  width: 1.5rem;
  fill: currentColor;
}

.pill {
  display: inline-block;
  padding: 0.0625rem 0.625rem;
  border-radius: 1rem;
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.primary {
  background: var(--primary-container);
  color: var(--on-primary-container);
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

dl {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7.5rem, 1fr));
  gap: 1rem;
  margin: 0 0 1rem;
  padding-bottom: 1rem;
  border-bottom: 1px solid var(--border);
}

dd {
  margin: 0;
  font-size: clamp(1.375rem, 4vw, 2rem);
  font-weight: 700;
  line-height: 1.25;
  white-space: nowrap;
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}

nav a {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  padding: 0.625rem 1rem;
  border: 1px solid var(--border);
  border-radius: 2rem;
  background: var(--surface);
  color: var(--text);
  font-size: 0.875rem;
  text-decoration: none;
}

nav a:hover {
  border-color: var(--primary);
}

details {
  margin-top: 0.75rem;
  padding: 0 1rem;
  border: 1px solid var(--border);
  border-radius: 0.75rem;
}

summary {
  padding: 0.75rem 0;
  cursor: pointer;
}

summary .pill {
  margin-left: 0.375rem;
}

table {
  width: 100%;
  margin-top: 0.75rem;
  border-collapse: collapse;
  font-size: 0.9375rem;
  table-layout: fixed;
}

details > summary + * {
  margin-top: 0;
}

caption {
  padding: 0.75rem 0;
  border-top: 1px solid var(--border);
  caption-side: bottom;
  text-align: left;
}

th {
  padding: 0.375rem 1rem 0.375rem 0;
  font-size: 0.8125rem;
  text-align: left;
}

th:first-child {
  width: 36%;
}

td {
  padding: 0.625rem 1rem 0.625rem 0;
  border-top: 1px solid var(--border);
  vertical-align: top;
  white-space: pre-wrap;
}

.maps {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(22rem, 100%), 1fr));
  gap: 1rem;
  margin-top: 1rem;
}

figure {
  margin: 0;
  padding: 1rem;
  border: 1px solid var(--border);
  border-radius: 0.75rem;
  break-inside: avoid;
}

figcaption {
  margin-bottom: 0.5rem;
  display: flex;
  justify-content: space-between;
  gap: 1rem;
}

figcaption strong {
  font-size: 1.5rem;
  white-space: nowrap;
}

.definitions {
  position: absolute;
  width: 0;
  height: 0;
}

.dots {
  fill: none;
  stroke-width: 8;
  stroke-linecap: round;
}

.covered {
  stroke: currentColor;
}

#all-dots {
  stroke: var(--border);
}

#state-borders {
  fill: none;
  stroke: var(--input-border);
  stroke-width: 1.25;
  stroke-linejoin: round;
}

@media screen and (prefers-color-scheme: dark) {
  .covered {
    stroke: color-mix(in srgb, currentColor 60%, var(--on-fill));
  }
}

@media (max-width: 40rem) {
  thead {
    display: none;
  }

  tr {
    display: block;
    padding: 0.625rem 0;
    border-top: 1px solid var(--border);
  }

  td {
    display: block;
    padding: 0.125rem 0;
    border: 0;
  }
}
