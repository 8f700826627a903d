<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your account · Waxwing</title>
    <link rel="icon" href="./src/mark.svg" />
    <link rel="stylesheet" href="./src/styles/document.css" />
  </head>
  <body>
    <header class="stage">
      <p class="brand">waxwing</p>
      <h1>Delete your account</h1>
      <p class="lead">
        You do not need the app, only the number or e-mail address that you sign in with.
      </p>
      <nav class="tabs">
        <a href="terms">Terms</a>
        <a href="privacy">Privacy</a>
        <a href="delete-account" aria-current="page">Delete account</a>
      </nav>
    </header>
    <main>
      <h2>This cannot be undone</h2>
      <ul>
        <li>
          Your number or e-mail, profile, contact list, feedback and reports are erased at once. The
          <a href="privacy#deleting">privacy policy</a> lists the few records that stay.
        </li>
        <li>
          You leave every group. One that you own passes to an admin, or is dissolved if it has
          none.
        </li>
        <li>Your coins, gifts and membership are lost.</li>
        <li>
          Your phones are signed out but keep their chats, because our server cannot erase a phone.
          Uninstall the app to remove them.
        </li>
      </ul>
      <p class="note">
        <strong>Store billing continues.</strong> Cancel any subscription in the App Store or Google
        Play, or the store will keep charging you.
      </p>
      <div id="root"></div>
      <noscript
        ><p>
          This form needs JavaScript. You can also delete your account in the app's Settings.
        </p></noscript
      >
    </main>
    <footer>Questions? Write to <a href="mailto:{{contactEmail}}">{{contactEmail}}</a>.</footer>
    <script type="module" src="./src/deletion/main.tsx"></script>
  </body>
</html>
