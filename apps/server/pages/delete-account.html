<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your Crochet Companion account</title>
    <link rel="stylesheet" href="../pages/style.css" />
    <script type="module" src="../pages/delete-account.js"></script>
  </head>
  <body>
    <header>Crochet Companion</header>
    <main aria-live="polite">
      <noscript>Turn on JavaScript to use this page.</noscript>
      <p id="error" role="alert"></p>
      <section id="request" hidden>
        <h1>Delete your account</h1>
        <p>
          This erases your projects, patterns, notes, photos and chats. First we e-mail you a link, to check that the
          account is yours.
        </p>
        <form id="request-form">
          <label>E-mail address <input id="email" type="email" autocomplete="email" maxlength="254" required /></label>
          <button class="button">E-mail me the link</button>
        </form>
        <p class="hint">
          Use the address shown in the app's Settings. If none is shown there, choose “Delete account” in Settings
          instead.
        </p>
      </section>
      <section id="sent" hidden>
        <h1>Check your e-mail</h1>
        <p>We sent a link to <strong id="sent-email"></strong>. Open it to continue. Nothing has been deleted yet.</p>
        <p class="hint">No e-mail? Look in your spam folder, or <a href="delete">try again</a>.</p>
      </section>
      <section id="confirm" hidden>
        <h1>Delete this account?</h1>
        <p>
          Everything saved for <strong id="account-email"></strong> will be erased from our server and from your
          devices. This cannot be undone.
        </p>
        <p>A Pro subscription is not cancelled by this. Cancel it in the App Store or Google Play.</p>
        <form id="confirm-form"><button class="button destructive">Delete my account</button></form>
        <p class="hint">To keep a copy, first export your data from Settings in the app.</p>
      </section>
      <section id="deleted" hidden>
        <h1>Your account is deleted</h1>
        <p>Your devices will clear its data when they next connect.</p>
        <p id="apple-revocation" hidden>
          To finish, remove Crochet Companion under “Sign in with Apple” in your Apple Account's settings.
        </p>
      </section>
    </main>
  </body>
</html>
