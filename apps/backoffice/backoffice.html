<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Back office · Waxwing</title>
    <link rel="icon" href="./src/mark.svg" />
    <link rel="stylesheet" href="./src/styles/office.css" />
  </head>
  <body>
    <div id="root"></div>
    <noscript>The back office needs JavaScript.</noscript>
    <script type="module" src="./src/office/main.tsx"></script>
  </body>
</html>
