<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Waxwing, in development</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page/page.css" />
    <link rel="stylesheet" href="./page/panel.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./page/main.tsx"></script>
  </body>
</html>
