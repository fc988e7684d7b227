<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Crochet Companion privacy policy</title>
    <link rel="stylesheet" href="../pages/style.css" />
  </head>
  <body>
    <header>Crochet Companion</header>
    <main>
      <h1>Privacy policy</h1>
      <p>“We” are {{publisher}}. You can contact us about your data {{contact}}.</p>
      <h2>Without an account</h2>
      <p>
        Your work stays on your device, and the app sends us no usage statistics or crash reports. If you buy Pro, we
        keep the subscription and a count of your AI uses under a random identifier. A PDF that you ask us to read is
        not kept.
      </p>
      <h2>With an account</h2>
      <p>
        We store your e-mail address or Apple or Google sign-in, and your projects, patterns, notes, photos and chats,
        so that they reach your other devices. We keep each AI answer for 7 days, in case it did not reach you.
      </p>
      <h2>Reported answers</h2>
      <p>If you report an AI answer, our editors see that answer, but not who reported it.</p>
      <h2>Server logs</h2>
      <p>
        With or without an account, our server sees your IP address, and uses it to run the service and limit abuse.
      </p>
      <h2>Who else receives data</h2>
      <ul>
        <li>
          <strong>Apple or Google</strong> handle payment. We learn the state of your subscription, never your card
          details.
        </li>
        <li>
          <strong>An AI provider</strong> receives what you send to an AI tool, after you have agreed to that in the
          app.
        </li>
        <li>
          <strong>Google AdMob</strong> shows the free plan's ads in the library, and receives your IP address and
          details of your device. It uses your advertising identifier only as your consent and your device's settings
          allow.
        </li>
        <li>
          <strong>Google ML Kit</strong> reads the text in a photo on your device. It sends Google usage and performance
          figures, with or without an account, but never the photo or its text.
        </li>
        <li>
          <strong>PostHog and Sentry</strong> may receive usage statistics and crash reports. These hold no pattern
          text, notes, photos or e-mail address.
        </li>
      </ul>
      <h2>Your choices</h2>
      <p>
        In the app's Settings you can turn statistics and crash reports off, change your ad privacy options, export your
        data and delete your account. You can also <a href="../account/delete">delete your account here</a>. Its data is
        gone from our server and its backups within 30 days.
      </p>
    </main>
  </body>
</html>
