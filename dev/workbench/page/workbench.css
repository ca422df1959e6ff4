:root {
  color-scheme: light dark;
  --background: light-dark(#e3ece8, #030a08);
  --card: light-dark(#ffffff, #10221c);
  --text: light-dark(#12261f, #e3f1ea);
  --quiet: light-dark(#52665e, #93aba1);
  --accent: light-dark(#0a6b4f, #5fd8ae);
  --tint: light-dark(#ddf1e8, #143026);
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.4 system-ui,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 20px;
  padding: 16px;
}
h2 {
  margin: 0 0 8px;
  color: var(--quiet);
  font:
    700 12px ui-monospace,
    monospace;
  letter-spacing: 1px;
  text-transform: uppercase;
}
p {
  margin: 6px 0;
}
iframe {
  width: 390px;
  height: clamp(568px, 100vh - 76px, 844px);
  border: 6px solid #223a31;
  border-radius: 28px;
}
aside {
  display: grid;
  flex: 0 1 380px;
  gap: 12px;
}
aside section {
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--card);
}
button,
input,
select {
  max-width: 348px;
  margin: 0 6px 6px 0;
  padding: 8px 10px;
  border: 0;
  border-radius: 10px;
  background: var(--tint);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
input {
  cursor: text;
}
button.main {
  background: var(--accent);
  color: var(--card);
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
code {
  font-weight: 700;
  user-select: all;
}
output {
  display: block;
  font-weight: 600;
}
article {
  padding: 8px 0;
  border-top: 1px solid var(--tint);
  white-space: pre-line;
}
