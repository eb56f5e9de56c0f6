import escapeHtml from 'escape-html';

const STYLES = `
  * { box-sizing: border-box; }
  body { margin: 0; background: #f3f4f6; color: #111827; font: 16px/1.45 system-ui, sans-serif; }
  main { max-width: 720px; margin: 0 auto; padding: 32px 16px; }
  h1 { margin: 0 0 4px; font-size: 22px; }
  h2 { margin: 0 0 8px; font-size: 18px; }
  p, small { color: #4b5563; }
  a { color: #2563eb; }
  section, .card { display: block; width: 100%; margin: 12px 0; padding: 16px; border-radius: 16px;
    background: #fff; color: inherit; text-align: left; box-shadow: 0 1px 2px #0002; }
  button, input, select { min-height: 44px; padding: 0 14px; border-radius: 12px; font: inherit; }
  button { border: 0; background: #2563eb; color: #fff; font-weight: 600; cursor: pointer; }
  button small { display: block; font-weight: 400; }
  input, select { border: 1px solid #e5e7eb; background: #f3f4f6; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 8px; border-top: 1px solid #e5e7eb; text-align: left; }
`;

/** Wraps `bodyHtml`, which must already be escaped, in the page of a development tool. */
export function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>${escapeHtml(title)}</title>
  <style>${STYLES}</style>
  <main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main>
</html>`;
}
