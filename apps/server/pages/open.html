<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Sign in to Crochet Companion</title>
    <link rel="stylesheet" href="../pages/style.css" />
    <script type="module" src="../pages/open.js"></script>
  </head>
  <body>
    <header>Crochet Companion</header>
    <main>
      <h1>Finish signing in</h1>
      <noscript>Turn on JavaScript to use this link.</noscript>
      <section id="complete-link" hidden>
        <a id="open-app" class="button">Open the app</a>
        <p class="hint">Nothing happens? Open this e-mail on the phone or tablet where the app is installed.</p>
      </section>
      <p id="incomplete-link" role="alert" hidden>This link is incomplete. Ask for a new one in the app.</p>
    </main>
  </body>
</html>
