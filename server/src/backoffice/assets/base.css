:root {
  --accent: #1f3a5f;
  --page: #f5eedd;
  --panel: #ece3cf;
  --card: #f0e8d5;
  --input: #fffcf4;
  --rule: #ddd2b8;
  --outline: #857d6b;
  --text: #23201a;
  --muted: #625e55;
  --amber: #d9a227;
  --success: #2c6e45;
  --caution: #8a5a00;
  --danger: #a8352f;
  --gutter: max(24px, (100% - 1200px) / 2);
  --sans: system-ui, 'Noto Sans CJK JP', 'Hiragino Sans', 'Yu Gothic UI', sans-serif;
  --serif:
    'Source Serif 4', Charter, Cambria, 'Noto Serif JP', 'Noto Serif CJK JP',
    'Hiragino Mincho ProN', 'Yu Mincho', serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font: 15px/1.5 var(--sans);
  overflow-wrap: break-word;
}
main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 18px;
  padding: 28px var(--gutter);
}
h1,
h2,
legend {
  font: 600 20px/1.3 var(--serif);
}
h1 {
  min-width: 0;
  font-size: 32px;
}
a {
  color: var(--accent);
  text-underline-offset: 3px;
}
small {
  display: block;
  color: var(--muted);
  font-size: 13px;
}
:lang(ko) {
  word-break: keep-all;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 36px;
  padding: 16px var(--gutter);
  background: var(--accent);
  color: white;
}
.banner :is(a, .button) {
  color: white;
  outline-color: white;
  text-decoration: none;
}
.banner form {
  display: flex;
  align-items: center;
  gap: 14px;
  margin-left: auto;
  font-size: 13px;
}
.wordmark {
  display: flex;
  align-items: center;
  gap: 10px;
  font: 600 25px var(--serif);
}
.banner nav,
.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 2px;
}
:is(.banner nav, .tabs) a {
  padding: 7px 14px;
  border-radius: 18px;
  text-decoration: none;
}
:is(.banner nav, .tabs) a:hover {
  background: color-mix(in srgb, currentColor 12%, transparent);
}
.banner nav a[aria-current='true'] {
  background: var(--page);
  color: var(--accent);
}

.heading {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: end;
  gap: 24px;
}
.heading p {
  margin-top: 4px;
}
.back-link {
  text-decoration: none;
}
.inline {
  display: flex;
  align-items: center;
  gap: 10px;
}
.stack,
.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.panel {
  min-width: 0;
  padding: 20px;
  border: 0;
  border-radius: 18px;
  background: var(--panel);
}
.panel :is(h2, legend)::after {
  content: '';
  display: block;
  width: 36px;
  height: 2px;
  margin-top: 6px;
  background: var(--amber);
}
.panel.narrow {
  width: min(440px, 100%);
  margin: 8vh auto;
  padding: 32px;
}
.message {
  padding: 10px 16px;
  border: 1px solid;
  border-radius: 12px;
  background: var(--input);
}
.success {
  color: var(--success);
}
.caution {
  color: var(--caution);
}
.danger,
.button.danger {
  color: var(--danger);
}
.muted {
  color: var(--muted);
}
