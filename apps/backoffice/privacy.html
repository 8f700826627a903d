<h2>What we never have</h2>
<ul>
  <li>
    <strong>What you say.</strong> Messages, photos, voice notes and calls are encrypted on your
    phone, with keys that our server never holds.
  </li>
  <li><strong>Your chat history.</strong> It is stored only on your devices.</li>
  <li><strong>Your address book or location.</strong> The app asks for neither.</li>
  <li>
    <strong>A profile for advertising.</strong> There are no adverts, trackers or analytics in the
    app, and no cookies on these pages.
  </li>
</ul>

<h2>What our server holds</h2>
<p>
  Waxwing is run by {{legalName}}. We use this data only to provide the service and to keep it safe
  from abuse.
</p>
<dl>
  <div data-tables="users avatars contacts">
    <dt>Your account</dt>
    <dd>
      Your phone number or e-mail address, which other users never see. Your ID, nickname, profile
      photo, membership level, date of joining and who may add you. The people you have added, asked
      or blocked.
    </dd>
    <dd>Until you delete them or your account</dd>
  </div>
  <div data-tables="devices device_lists sessions signed_prekeys one_time_prekeys revocations">
    <dt>Your devices</dt>
    <dd>Each device's public keys, its session and when it was last used.</dd>
    <dd>
      With your account. The public proof that a device was removed stays {{revocationDays}} days
    </dd>
  </div>
  <div data-tables="sign_in_codes device_links handover_pieces">
    <dt>Signing in</dt>
    <dd>
      A scrambled form of the code that we sent you. While you link a device, the encrypted pieces
      that pass between the two.
    </dd>
    <dd>
      A code works for {{codeMinutes}} minutes. Pieces go when the link is finished or given up
    </dd>
  </div>
  <div data-tables="envelopes streams cursors acks">
    <dt>Messages on their way</dt>
    <dd>
      The encrypted message, with its sender, its recipient or group, its time and size, and whether
      it is a message, a receipt or a deletion. So we can see who writes to whom, and when.
    </dd>
    <dd>
      Until delivered, and {{envelopeDays}} days at most. That you sent something is remembered for
      {{envelopeDays}} days. Encrypted keys, deletions and notices wait until your device collects
      them
    </dd>
  </div>
  <div data-tables="attachments attachment_parts">
    <dt>Photos and voice notes</dt>
    <dd>The encrypted file, who uploaded it and for which chat.</dd>
    <dd>{{attachmentDays}} days at most</dd>
  </div>
  <div data-tables="call_sessions call_parties">
    <dt>Calls</dt>
    <dd>
      Who calls whom, when, for how long, and whether with video. Sound and picture pass through our
      relay encrypted, and are not recorded.
    </dd>
    <dd>Up to an hour after the call ends</dd>
  </div>
  <div data-tables="push_tokens pushes">
    <dt>Notifications</dt>
    <dd>
      The address at which your phone can be woken, when we last woke it, and which chats you have
      muted.
    </dd>
    <dd>Until the device is removed</dd>
  </div>
  <div data-tables="groups group_members group_entries group_seals group_snapshots">
    <dt>Groups</dt>
    <dd>
      A group's name and settings. Its present and former members, with their roles, mutes and the
      time of their last post, and a log of changes to the group.
    </dd>
    <dd>Until about {{envelopeDays}} days after the group is dissolved</dd>
  </div>
  <div data-tables="group_aliases">
    <dt>Anonymous posts</dt>
    <dd>
      The server knows whose alias is whose, so that a mute can hold. No member or admin can find
      out, and our team's tools do not show it.
    </dd>
    <dd>{{aliasDays}} days. A mute on an alias stays with its holder until it ends</dd>
  </div>
  <div data-tables="ledger balances gift_transfers lucky_bags lucky_bag_claims">
    <dt>Coins and gifts</dt>
    <dd>
      Your balance, and each gift, lucky bag and claim: who, to whom, in which group, how much and
      when. A note on a gift is encrypted like any message.
    </dd>
    <dd>For good, as our books</dd>
  </div>
  <div data-tables="subscriptions coin_purchases play_checks">
    <dt>Purchases</dt>
    <dd>
      The store, the product, its transaction number, its dates and whether it renews or was
      refunded. We never see your card or your store account.
    </dd>
    <dd>For good, so that no receipt counts twice</dd>
  </div>
  <div data-tables="feedback reports">
    <dt>Feedback and reports</dt>
    <dd>
      What you write to us, with your app's version and any screenshot that you add. A report names
      its target and a reason, and carries no message. Our team reads these.
    </dd>
    <dd>{{ticketDays}} days after we have handled them</dd>
  </div>
  <div data-tables="suspensions audit_trail">
    <dt>What our team does</dt>
    <dd>
      Whether your account is suspended. Which of us looked at it, suspended it or reversed a
      transfer, and why.
    </dd>
    <dd>For good, so that we can be held to account</dd>
  </div>
  <div>
    <dt>Your IP address</dt>
    <dd>
      The server sees it while you are connected, and counts requests by it to slow down abuse. It
      is not stored with your account.
    </dd>
    <dd>An hour at most</dd>
  </div>
</dl>

<h2>Who else learns something</h2>
<ul>
  <li>
    <strong>Other users</strong> see your nickname, photo, badge and ID. In a group with protection
    on, only its owner and admins see your ID.
  </li>
  <li>
    <strong>Our mail or text-message provider</strong> gets your address or number in order to
    deliver a code.
  </li>
  <li>
    <strong>Apple or Google</strong> handle a purchase under their own policies, and get your
    account's internal number, which ties it to you.
  </li>
  <li>
    <strong>Your phone's push service</strong> learns when we wake your phone, but gets no message
    and no name.
  </li>
  <li>
    <strong>Authorities</strong> get what the law compels us to give, which can be no more than the
    list above.
  </li>
</ul>
<p>We sell nothing about you.</p>

<h2 id="deleting">Deleting your account</h2>
<p>
  Delete it in the app's Settings or <a href="delete-account">on the web</a>. Your number or
  address, profile, contacts, devices, files, feedback and reports are erased at once.
</p>
<p>
  Our books, purchase records, groups' logs, others' reports about you and the record of what our
  team did all stay, no longer tied to your name, ID or address. Messages that you have sent stay
  with their readers, and a notice that is still on its way to another phone may carry your nickname
  or ID until it arrives or expires.
</p>

<h2>Your rights</h2>
<p>
  You can change your profile in the app. For a copy of your data, or to object to how we use it,
  write to <a href="mailto:{{contactEmail}}">{{contactEmail}}</a>. You may also complain to your
  country's data protection authority. Waxwing is not for children under 13.
</p>
