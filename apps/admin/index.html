<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="data:," />
    <title>Crochet Companion admin</title>
    <script type="module" src="./src/main.tsx"></script>
  </head>
  <body></body>
</html>
