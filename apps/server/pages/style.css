:root {
  color-scheme: light dark;
  --background: #faf6f0;
  --surface: #ffffff;
  --outline: #94867b;
  --text: #2e2622;
  --text-secondary: #6b5f57;
  --primary: #a84a32;
  --on-primary: #ffffff;
  --error: #a82f3b;
  --error-container: #fae3e4;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1c1917;
    --surface: #292421;
    --outline: #82766d;
    --text: #f3ece4;
    --text-secondary: #b8aba0;
    --primary: #eba088;
    --on-primary: #1c1917;
    --error: #f29aa2;
    --error-container: #45262a;
  }
}

body {
  max-width: 26rem;
  margin: 0 auto;
  padding: 3rem 1.25rem;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  color: var(--primary);
  font-weight: bold;
}

h1 {
  margin: 0.5rem 0 1rem;
  font:
    600 1.75rem/1.25 Georgia,
    serif;
}

h2 {
  margin: 1.75rem 0 0.5rem;
  font:
    600 1.25rem/1.25 Georgia,
    serif;
}

ul {
  padding-left: 1.25rem;
}

li {
  margin: 0.5rem 0;
}

a {
  color: var(--primary);
}

label {
  font-weight: bold;
}

input,
.button {
  display: block;
  box-sizing: border-box;
  width: 100%;
  padding: 0.75rem 1rem;
  font: inherit;
}

input {
  margin-top: 0.25rem;
  border: 1px solid var(--outline);
  border-radius: 0.75rem;
  background: var(--surface);
  color: inherit;
}

.button {
  margin: 1.25rem 0;
  border: 0;
  border-radius: 1.5rem;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: bold;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active,
.button:disabled {
  opacity: 0.6;
}

.button.destructive {
  background: var(--error);
}

.hint {
  color: var(--text-secondary);
}

[role='alert']:not(:empty) {
  padding: 0.75rem 1rem;
  border-radius: 0.75rem;
  background: var(--error-container);
  color: var(--error);
}
