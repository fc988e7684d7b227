<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Crochet Companion terms of use</title>
    <link rel="stylesheet" href="../pages/style.css" />
  </head>
  <body>
    <header>Crochet Companion</header>
    <main>
      <h1>Terms of use</h1>
      <p>
        “We” are {{publisher}}. You can contact us {{contact}}. The standard licence terms of the store where you got
        the app apply too. Nothing here limits your rights as a consumer.
      </p>
      <h2>Pro</h2>
      <p>
        Pro is a monthly or yearly subscription, billed by the store at the price shown before you buy. It renews
        automatically unless you cancel it in the store at least 24 hours before it is due. A free trial turns into a
        paid subscription in the same way.
      </p>
      <p>
        When you cancel, Pro continues to the end of the current period. Deleting the app or your account does not
        cancel it. Ask the store for refunds. A subscription gives Pro to one account at a time.
      </p>
      <p>
        When Pro ends, nothing you have made is deleted. Projects beyond the free plan's limit are paused, and you can
        choose which ones are active.
      </p>
      <h2>Your work</h2>
      <p>
        Your projects, patterns, notes and photos stay yours. We store and process them only to provide the app to you.
        Import only what you have the right to use.
      </p>
      <h2>Our patterns and videos</h2>
      <p>The library and the stitch guide are for your own use. Please do not republish or resell them.</p>
      <h2>Accuracy and safety</h2>
      <p>
        The app checks stitch counts, which is not the same as making the item. Sizes and yarn amounts are estimates,
        and AI answers can be wrong. Check that anything you make for a baby, child or pet is safe for them.
      </p>
    </main>
  </body>
</html>
