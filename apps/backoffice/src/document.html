<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>[[title]] · Waxwing</title>
    <link rel="icon" href="./src/mark.svg" />
    <link rel="stylesheet" href="./src/styles/document.css" />
  </head>
  <body>
    <header class="stage">
      <p class="brand">waxwing</p>
      <h1>[[title]]</h1>
      <p class="lead">[[lead]]</p>
      <nav class="tabs">
        [[#tabs]]
        <a href="[[name]]" aria-current="[[current]]">[[tab]]</a>
        [[/tabs]]
      </nav>
    </header>
    <main>[[&content]]</main>
    <footer>
      [[#inForceFrom]]In force from [[.]].[[/inForceFrom]] Questions? Write to
      <a href="mailto:{{contactEmail}}">{{contactEmail}}</a>.
    </footer>
  </body>
</html>
