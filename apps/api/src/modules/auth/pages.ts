import type { FastifyReply } from 'fastify';

const STYLE = `
*{box-sizing:border-box}
body{margin:0;background:#e9f6fe;color:#021526;font:1rem/1.45 system-ui,sans-serif;overflow-wrap:anywhere}
header{padding:2.5rem 14px 4rem;background:linear-gradient(135deg,#003554,#006071);color:#fff;text-align:center;font-size:1.5rem;font-weight:800}
main{width:min(26rem,100% - 28px);margin:-2rem auto 14px;padding:20px;background:#fff;border:1px solid #cfd9df;border-radius:20px;box-shadow:0 8px 24px #0040601a}
h1{margin:0;font-size:1.25rem;font-weight:800}
p{margin:.5rem 0 0;color:#5b6873}
label{display:block;margin:1.25rem 0 .375rem;font-size:.875rem;font-weight:700}
input,button{width:100%;min-height:48px;padding:.5rem 14px;border-radius:13px;font:inherit}
input{border:1px solid #7d8b96;background:#fff;color:inherit}
button{margin-top:12px;border:0;background:#004060 linear-gradient(#004e71,#003d5e);color:#fff;font-weight:700;cursor:pointer}
button:active{opacity:.85}
:focus-visible{outline:3px solid #006e8a;outline-offset:2px}
small{display:block;margin-top:1rem;color:#5b6873}`;

/** No page holds text from a request, so there is nothing to escape. */
function page(title: string, body: string): (reply: FastifyReply) => FastifyReply {
  const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<link rel="icon" href="data:,">
<title>${title} · Back &amp; Neck</title>
<style>${STYLE}</style>
</head>
<body><header>Back &amp; Neck</header><main><h1>${title}</h1>${body}</main></body>
</html>`;
  return (reply) => reply.type('text/html; charset=utf-8').send(html);
}

// With no action, the form posts to the page's own address, which names the attempt.
export const sendLocalSignInPage = page(
  'Local sign-in',
  `<p>Choose any name. Use the same one next time to get back to your plan.</p>
<form method="post">
<label for="name">Account name</label>
<input id="name" name="name" required maxlength="60" pattern=".*\\S.*" autofocus autocomplete="username" autocapitalize="none" spellcheck="false">
<button>Continue</button>
</form>
<small>This page stands in for Apple and Google while the app runs locally. There is no password.</small>`,
);

export const sendExpiredPage = page(
  'This sign-in has timed out',
  '<p>Close this window and sign in again.</p>',
);

export const sendReturnPage = page(
  'Returning to the app',
  '<p>If this window stays open, close it and sign in again.</p><script src="/auth/done.js"></script>',
);

/** The message that expo-web-browser waits for. Sent from here, the popup need not load the whole app. */
export const RETURN_SCRIPT = `opener?.postMessage(
  { url: location.href, expoSender: new URLSearchParams(location.search).get('state') },
  location.origin,
);`;
