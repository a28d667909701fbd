/** The page's address holds its key, so it is neither cached nor passed on. */
export const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
};

/** The colours are LOOK.md's. */
const STYLE = `
:root { --page: #fff7f1; --card: #fff; --line: #f2dccd; --text: #2a1810; --quiet: #755a4d; --flame: #bf3a0b; --on-flame: #fff }
@media (prefers-color-scheme: dark) {
  :root { --page: #17110e; --card: #241b16; --line: #3d2f27; --text: #fbf1ea; --quiet: #bfa89b; --flame: #ff8a4f; --on-flame: #1f0e05 }
}
* { box-sizing: border-box; margin: 0 }
body { display: grid; place-items: center; min-height: 100vh; padding: 16px; background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif }
main { display: grid; gap: 12px; width: 100%; max-width: 420px; padding: 24px 24px 12px; border: 1px solid var(--line); border-radius: 24px; background: var(--card); text-align: center }
h1 { font-size: 1.5rem; line-height: 1.25 }
p { color: var(--quiet) }
b, a { color: var(--flame); font-weight: 600 }
a { padding: 10px; text-decoration: none }
button { min-height: 52px; margin-top: 8px; border: 0; border-radius: 16px; background: var(--flame); color: var(--on-flame); font: inherit; font-weight: 600; cursor: pointer }
a:active, button:active { opacity: 0.8 }`;

type Words = { title: string; text: string; button?: string; settingsUrl: string };

/** Nothing from the request may be passed in: the words are not escaped. */
export const page = ({ title, text, button, settingsUrl }: Words) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Upheld</title>
<style>${STYLE}</style>
<main>
<b>Upheld</b>
<h1>${title}</h1>
<p>${text}</p>
${button ? `<form method="post" style="display: grid"><button>${button}</button></form>` : ''}
<a href="${settingsUrl}">Open Settings</a>
</main>
</html>`;
