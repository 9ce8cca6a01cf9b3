<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#0E1116" />
    <title>SlabTrade</title>
    <link rel="icon" href="./icon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <noscript>SlabTrade needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
