import escapeHtml from 'escape-html';
import { TEST_LOGIN } from './testLogin';

export const SCOPE_NAMES = new Map([
  ['transactions_r', 'Read your orders, payments and fees'],
  ['shops_r', 'Read your shop’s name and details'],
  ['listings_r', 'Read your listings'],
]);

const STYLE = `
  :root { color-scheme: light dark; --page: #f4f4f5; --card: #fff; --ink: #18181b; --soft: #52525b; --bad: #b91c1c }
  @media (prefers-color-scheme: dark) {
    :root { --page: #101012; --card: #1f1f23; --ink: #fafafa; --soft: #b4b4bd; --bad: #fca5a5 }
  }
  * { box-sizing: border-box }
  body { margin: 0; padding: 16px; background: var(--page); color: var(--ink); font: 16px/1.45 system-ui, sans-serif }
  main { max-width: 400px; margin: 0 auto; padding: 24px; border-radius: 16px; background: var(--card) }
  h1 { margin: 16px 0 8px; font-size: 1.35rem; line-height: 1.25; overflow-wrap: anywhere }
  p, ul { margin: 0 0 8px }
  ul { padding-left: 20px }
  .notice { padding: 10px 12px; border-radius: 8px; background: var(--page); color: var(--soft); font-size: .875rem }
  [role=alert] { margin-top: 12px; color: var(--bad); font-weight: 600 }
  label { display: block; margin: 12px 0 4px; font-size: .875rem; font-weight: 600 }
  input, button { width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid var(--soft); border-radius: 10px;
    background: none; color: inherit; font: inherit }
  button { margin-top: 10px; font-weight: 600; cursor: pointer }
  button:active { opacity: .7 }
  button[value=allow] { margin-top: 20px; border-color: var(--ink); background: var(--ink); color: var(--card) }
`;

export const consentPage = ({ shopName, scopes, problem }) => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Connect your shop · Stand-in Etsy</title>
    <link rel="icon" href="data:,">
    <style>${STYLE}</style>
  </head>
  <body>
    <main>
      <p class="notice"><strong>This is a stand-in for Etsy</strong>, running on your computer.
        The test login is filled in. Do not type a real one.</p>
      <h1>Connect ${escapeHtml(shopName)} to Layertally?</h1>
      <p>Layertally asks to:</p>
      <ul>${scopes.map((scope) => `<li>${SCOPE_NAMES.get(scope)}</li>`).join('')}</ul>
      <form method="post">
        <label for="email">Email</label>
        <input id="email" name="email" type="email" autocomplete="username" value="${TEST_LOGIN.email}" required>
        <label for="password">Password</label>
        <input id="password" name="password" type="password" autocomplete="current-password"
          value="${TEST_LOGIN.password}" required>
        ${problem ? `<p role="alert">${problem}</p>` : ''}
        <button name="decision" value="allow">Allow access</button>
        <button name="decision" value="deny" formnovalidate>Deny</button>
      </form>
    </main>
  </body>
</html>`;
