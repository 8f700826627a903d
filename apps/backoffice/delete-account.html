<h2>This cannot be undone</h2>
<ul>
  <li>
    Your number or e-mail, profile, contact list, feedback and reports are erased at once. The
    <a href="privacy#deleting">privacy policy</a> lists the few records that stay.
  </li>
  <li>
    You leave every group. One that you own passes to an admin, or is dissolved if it has none.
  </li>
  <li>Your coins, gifts and membership are lost.</li>
  <li>
    Your phones are signed out but keep their chats, because our server cannot erase a phone.
    Uninstall the app to remove them.
  </li>
</ul>
<p class="note">
  <strong>Store billing continues.</strong> Cancel any subscription in the App Store or Google Play,
  or the store will keep charging you.
</p>
<div id="root"></div>
<noscript
  ><p>
    This form needs JavaScript. You can also delete your account in the app's Settings.
  </p></noscript
>
<script type="module" src="./src/deletion/main.tsx"></script>
