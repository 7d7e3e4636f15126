:root {
  color-scheme: light dark;
  --primary: #14603f;
  --on-primary: #ffffff;
  --primary-tint: #e4f2ea;
  --background: #f4f6f4;
  --surface: #ffffff;
  --text: #1f2a24;
  --secondary-text: #56645c;
  --border: #dbe2dd;
  --input-border: #86938b;
  --warning: #8a4a00;
  --warning-tint: #fff1dc;
  --error: #b8231b;
  --error-tint: #ffebea;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #6fd3a2;
    --on-primary: #0b2418;
    --primary-tint: #1b3327;
    --background: #121513;
    --surface: #1c211e;
    --text: #eef2ef;
    --secondary-text: #a6b3ab;
    --border: #333c37;
    --input-border: #6b7870;
    --warning: #ffb84d;
    --warning-tint: #3a2d17;
    --error: #ff8a82;
    --error-tint: #3d2220;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.6 "Hiragino Sans",
    "Noto Sans CJK JP",
    "Yu Gothic UI",
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
p,
ul {
  margin: 0;
  padding: 0;
}

h1 {
  font-size: 1.625rem;
  line-height: 1.35;
}

h2 {
  font-size: 1.0625rem;
}

a {
  color: var(--primary);
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.site-header {
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.site-header > *,
main {
  max-width: 60rem;
  margin-inline: auto;
  padding-inline: 1rem;
}

.site-header > .spread {
  min-height: 3.75rem;
  row-gap: 0;
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  min-height: 3.25rem;
  font-weight: 700;
}

nav {
  display: flex;
  gap: 1.5rem;
}

nav a {
  padding-block: 0.625rem;
  border-bottom: 3px solid transparent;
  color: var(--secondary-text);
  font-weight: 700;
  text-decoration: none;
}

nav a[aria-current] {
  border-color: var(--primary);
  color: var(--primary);
}

main {
  padding-block: 2rem 3rem;
}

main,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 1.25rem;
}

.spread,
.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 1rem;
}

.spread {
  justify-content: space-between;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr));
  align-items: start;
  gap: 1.25rem;
}

.narrow {
  width: min(27rem, 100%);
  margin-inline: auto;
}
