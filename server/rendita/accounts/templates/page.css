:root {
  color-scheme: light dark;
  --background: #f1f2f6;
  --surface: #ffffff;
  --border: #d4d4d4;
  --text: #171717;
  --secondary: #525252;
  --accent: #6d28d9;
  --on-accent: #ffffff;
  --danger: #b91c1c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a0a0a;
    --surface: #171717;
    --border: #404040;
    --text: #fafafa;
    --secondary: #a3a3a3;
    --accent: #a78bfa;
    --on-accent: #171717;
    --danger: #f87171;
  }
}
* {
  box-sizing: border-box;
}
body {
  max-width: 460px;
  margin: 0 auto;
  padding: 48px 16px;
  background: var(--background);
  color: var(--text);
  font: 16px/24px Inter, system-ui, sans-serif;
}
header svg {
  display: block;
  height: 40px;
  margin: 0 0 24px 4px;
}
/* The wordmark, which is too dark for the dark theme in its own colour. */
header svg > path {
  fill: var(--accent);
}
main {
  padding: 24px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 2px 8px rgb(0 0 0 / 6%);
}
h1 {
  margin: 0;
  font-size: 26px;
  line-height: 32px;
  letter-spacing: -0.5px;
}
p {
  margin: 12px 0 0;
  color: var(--secondary);
}
strong {
  color: var(--text);
  font-weight: 600;
  overflow-wrap: anywhere;
}
a {
  color: var(--accent);
  font-weight: 600;
}
label {
  display: block;
  margin: 20px 0 6px;
  font-size: 14px;
  font-weight: 600;
}
input,
button {
  width: 100%;
  min-height: 52px;
  font: inherit;
}
input {
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: none;
  color: inherit;
}
input[aria-invalid='true'] {
  border-color: var(--danger);
}
button {
  margin-top: 24px;
  border: 0;
  border-radius: 26px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.85;
}
button.danger {
  background: var(--danger);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.hint {
  margin-top: 8px;
  font-size: 14px;
  line-height: 20px;
}
.hint[role='alert'] {
  color: var(--danger);
}
form + .hint {
  margin-top: 16px;
}
