import { GOOGLE_RETURN_URL } from '../../core/google-sign-in.ts';

const PAGE_HEAD = `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test sign-in</title>
<style>
  body { margin: 0; padding: 24px; font: 16px system-ui; background: white; }
  input, button { display: block; box-sizing: border-box; width: 100%; margin: 4px 0 16px; padding: 12px; font: inherit; }
</style>`;

/** The form posts to the page's own URL, which keeps the authorization request's query. */
export const CONSENT_PAGE = `${PAGE_HEAD}
<h1>Test sign-in</h1>
<p>This page stands in for Google. It accepts any name and email.</p>
<form method="post">
  <label>Name <input name="name" value="Sam Rivera"></label>
  <label>Email <input name="email" type="email" value="sam@workspace.test" required></label>
  <button name="decision" value="allow">Continue</button>
  <button name="decision" value="deny" formnovalidate>Cancel</button>
</form>`;

/** Passes the result to the browser preview, which frames this page, or opens the phone app. */
export const RETURN_PAGE = `${PAGE_HEAD}
<a>Return to Cuefinch</a>
<script>
  const returnUrl = '${GOOGLE_RETURN_URL}' + location.search;
  document.querySelector('a').href = returnUrl;
  if (parent === window) location.replace(returnUrl);
  else parent.postMessage(returnUrl, '*');
</script>`;
