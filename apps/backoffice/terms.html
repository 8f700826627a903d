<h2>Your account</h2>
<p>
  You must be at least 13, and old enough in your country to agree to these terms yourself. Sign in
  only with a number or e-mail address that is yours, and never share a code: whoever has one can
  take over your account.
</p>
<p>Your chats exist only on your devices. If you lose them all, we cannot bring your chats back.</p>

<h2>What is not allowed</h2>
<p>
  What you send is yours, and you answer for it, also when you post anonymously. We do not tolerate:
</p>
<ul>
  <li>anything that sexualises, exploits or endangers a child;</li>
  <li>harassment, threats, or hatred of people for who they are;</li>
  <li>scams, spam, or pretending to be someone else;</li>
  <li>sharing someone's private pictures or details without their consent;</li>
  <li>gambling, or trading coins, gifts or accounts for money;</li>
  <li>attacks on the service, or anything else that is against the law.</li>
</ul>

<h2>Reports and suspension</h2>
<p>
  You can block a person, and report a contact, a member, an anonymous poster or a group. We cannot
  read chats, so we act on what reports tell us. Where the law requires it, as when a child is at
  risk, we inform the authorities.
</p>
<p>
  We may suspend an account that breaks these terms. It can then send and receive nothing, and its
  phones keep their chats. To appeal, write to
  <a href="mailto:{{contactEmail}}">{{contactEmail}}</a> with your user ID.
</p>

<h2>Coins, gifts and lucky bags</h2>
<ul>
  <li>
    Coins are bought through the App Store or Google Play. They never expire, work only in Waxwing,
    and cannot be cashed out.
  </li>
  <li>A gift is a decoration. Its recipient cannot spend or exchange it.</li>
  <li>
    A lucky bag is split at random. Each claim draws from 1 coin to just under twice the average of
    what remains, and the last takes the rest. Coins that nobody claims in {{bagHours}} hours go
    back to the sender.
  </li>
  <li>
    If a store refunds a purchase, we take its coins back, even if your balance falls below zero. We
    may also reverse a transfer that came from fraud or a mistake. Write to us to dispute one.
  </li>
</ul>

<h2>Membership</h2>
<p>
  Membership is a subscription. The store charges you when you buy it, and renews it for the same
  period until you cancel it there, at least 24 hours before the period ends. Deleting the app or
  your account does not cancel it, and nor does a suspension. Refunds are the store's to give.
</p>

<h2>What we can promise</h2>
<p>
  We work to keep Waxwing running and safe, but provide it as it is. A message that cannot be
  delivered in {{envelopeDays}} days is discarded. Deleting a chat for both sides cannot recall a
  copy that someone has already made. Waxwing cannot reach emergency services.
</p>
<p>
  As far as the law allows, we are not liable for indirect loss or for what other people send.
  Nothing here takes away rights that the law of your country gives you as a consumer.
</p>

<h2>Leaving, and changes</h2>
<p>
  You can <a href="delete-account">delete your account</a> at any time. If these terms change, the
  new ones appear on this page, with their date.
</p>
