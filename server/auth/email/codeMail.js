const TITLE = 'Your Plumbline sign-in code';
const REASSURANCE =
  'If you didn’t ask for it, you can ignore this e-mail. Don’t share the code with anyone.';

// The subject leaves the code out, as mail servers log subjects and locked phones show them.
// There are no links or images, so nothing reports that the mail was opened, and no colours,
// so it suits a light or a dark inbox.
export function codeMail(code, minutes) {
  const instruction = `Enter it in the app within ${minutes} minutes. It works once.`;
  return {
    subject: TITLE,
    text: `${TITLE} is ${code}\n\n${instruction}\n\n${REASSURANCE}\n`,
    html: `<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>${TITLE}</title>
</head>
<body style="margin: 0">
  <div style="max-width: 440px; margin: 0 auto; padding: 32px 20px; font: 16px/24px -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <p style="margin: 0; font-weight: 700">Plumbline</p>
    <h1 style="margin: 16px 0 4px; font-size: 30px; line-height: 36px">Your sign-in code</h1>
    <p style="margin: 0; opacity: 0.7">${instruction}</p>
    <p style="margin: 24px 0; padding: 20px; border-radius: 16px; border: 1px solid; font-size: 36px; line-height: 44px; font-weight: 700; letter-spacing: 8px; text-align: center">${code}</p>
    <p style="margin: 0; font-size: 14px; line-height: 20px; opacity: 0.7">${REASSURANCE}</p>
  </div>
</body>
</html>`,
  };
}
