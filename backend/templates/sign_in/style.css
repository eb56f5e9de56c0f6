:root {
  --page-top: #eef2ff;
  --page-bottom: #e0e7ff;
  --surface: #ffffff;
  --field-border: #6b7280;
  --text: #111827;
  --muted: #4b5563;
  --accent: #2563eb;
  --danger: #b91c1c;
  --shackle: #1e40af;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page-top: #111827;
    --page-bottom: #172554;
    --surface: #1f2937;
    --field-border: #9ca3af;
    --text: #ffffff;
    --muted: #d1d5db;
    --accent: #60a5fa;
    --danger: #fca5a5;
    --shackle: #93c5fd;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  min-height: 100vh;
  padding: clamp(24px, 9vh, 96px) 20px 32px;
  background: linear-gradient(var(--page-top), var(--page-bottom));
  color: var(--text);
  font-family: system-ui, sans-serif;
  line-height: 1.45;
  overflow-wrap: anywhere;
}

main {
  max-width: 420px;
  margin: 0 auto;
  text-align: center;
}

.logo {
  width: 104px;
  height: 104px;
  margin: 0 auto 20px;
  padding: 19px;
  border: 1px solid rgb(37 99 235 / 35%);
  border-radius: 50%;
  background: rgb(37 99 235 / 12%);
  color: var(--shackle);
}

/* Keeps the form above the keyboard on a small phone. */
@media (max-height: 700px) {
  body {
    padding-top: 16px;
  }

  .logo {
    width: 56px;
    height: 56px;
    margin-bottom: 8px;
    padding: 9px;
  }
}

h1,
h1 + p {
  text-wrap: balance;
}

h1 {
  margin-bottom: 8px;
  font-size: 1.5rem;
  line-height: 1.25;
}

p {
  color: var(--muted);
}

strong {
  color: var(--text);
}

.card {
  display: grid;
  gap: 8px;
  margin-top: 24px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(0 0 0 / 10%);
  text-align: left;
}

h2,
label {
  font-size: 1rem;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 52px;
  padding: 12px 14px;
  font: inherit;
}

input {
  border: 1px solid var(--field-border);
  border-radius: 12px;
  background: transparent;
  color: inherit;
}

input::placeholder {
  color: var(--field-border);
}

input[aria-invalid] {
  --field-border: var(--danger);
  --accent: var(--danger);
}

.field-error {
  color: var(--danger);
  font-size: 0.875rem;
}

button {
  margin-top: 8px;
  border: 0;
  border-radius: 14px;
  background: #2563eb;
  color: #ffffff;
  font-weight: 600;
  cursor: pointer;
  outline-offset: 2px;
}

button:active {
  background: #1d4ed8;
}

:focus-visible {
  outline: 2px solid var(--accent);
}

input:focus-visible {
  outline-offset: -1px;
}
