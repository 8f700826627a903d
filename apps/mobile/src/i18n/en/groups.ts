import { join, link, requests } from './group-joining';

const questions = {
  appoint: {
    title: 'Make {{name}} an admin?',
    message: 'Admins let people in, mute and remove members, delete posts and see everyone’s ID.',
    action: 'Make admin',
  },
  demote: {
    title: 'Dismiss {{name}} as an admin?',
    message: 'They stay on as an ordinary member.',
    action: 'Dismiss',
  },
  handOver: {
    title: 'Hand the group to {{name}}?',
    message: 'You stay on as an admin. Only the new owner can hand it back.',
    action: 'Hand over',
  },
  confirmKey: {
    title: 'Is this really {{name}}?',
    message:
      'Confirm only if they told you themselves that they started over. Whoever holds the new key gets their place and their role.',
    action: 'Confirm',
  },
  vetoKey: {
    title: 'Reject the new key for {{name}}?',
    message: 'It will not count unless an admin confirms it later.',
    action: 'Reject',
  },
  approveAll: {
    title: 'Approve {{name}}?',
    message: 'They all become members, and can read what is posted from then on.',
    action: 'Approve all',
  },
  declineAll: {
    title: 'Decline {{name}}?',
    message: 'They are told, and can ask again for as long as their link works.',
    action: 'Decline',
  },
  revokeLink: {
    title: 'Revoke this link?',
    message: 'The link and its QR code stop working. Those who have joined with it stay.',
    action: 'Revoke',
  },
  resetLink: {
    title: 'Reset the invite link?',
    message: 'Every admin’s links and QR codes stop working, and you get a new one to share.',
    action: 'Reset',
  },
  leave: {
    title: 'Leave {{name}}?',
    message: 'You get no new messages. The ones that you have stay on this phone.',
    action: 'Leave group',
  },
  dissolve: {
    title: 'Dissolve {{name}}?',
    message:
      'The group ends for everyone, for good. To leave it running without you, make another member the owner instead.',
    action: 'Dissolve',
  },
} as const;

const lines = {
  founded: '{{by}} created the group',
  added: '{{by}} added {{who}}',
  joined: '{{who}} joined',
  removed: '{{by}} removed {{who}}',
  left: '{{who}} left',
  manyJoined_one: '{{count, number}} person joined',
  manyJoined_other: '{{count, number}} people joined',
  manyLeft_one: '{{count, number}} person left',
  manyLeft_other: '{{count, number}} people left',
  roleChanged: {
    owner: '{{by}} made {{who}} the owner',
    admin: '{{by}} made {{who}} an admin',
    member: '{{by}} made {{who}} an ordinary member',
  },
  muted: '{{by}} muted {{who}} until {{time}}',
  unmuted: '{{by}} unmuted {{who}}',
  renamed: '{{by}} renamed the group to {{name}}',
  turnedOn: '{{by}} turned on {{setting}}',
  turnedOff: '{{by}} turned off {{setting}}',
  setTo: '{{by}} set {{setting}} to {{value}}',
  described: '{{by}} changed the description',
  dissolved: '{{by}} dissolved the group',
  startedOver: '{{who}} started over. Security key changed',
  keyClaimed: '{{who}} started over. Security key changed, and an admin has yet to confirm it',
  keyConfirmed: {
    other: '{{by}} confirmed a new key for {{who}}',
    own: 'Nobody rejected the new key for {{who}}, so it now counts',
  },
  keyVetoed: {
    other: '{{by}} rejected a new key for {{who}}',
    own: '{{by}} rejected the new key from an earlier device',
  },
} as const;

export const groups = {
  new: 'New group',
  name: 'Group name',
  picked: '{{count, number}} chosen',
  create: 'Create group',
  discard: {
    title: 'Discard this group?',
    message: 'It has not been created yet.',
    action: 'Discard',
  },

  info: 'Group info',
  memberCount_one: '{{count, number}} member',
  memberCount_other: '{{count, number}} members',
  size: '{{size, number}} of {{cap, number}} members',
  roles: { owner: 'Owner', admin: 'Admin' },
  controls: { owner: 'Owner controls', admin: 'Admin controls', member: 'Group rules' },
  switches: {
    protection: 'Protection',
    anonymousAllowed: 'Anonymous chat',
    approveJoins: 'Approve joins',
    onlyAdminsPost: 'Only admins post',
    slowModeMs: 'Slow mode',
  },
  switchHints: {
    protection: 'Members cannot see IDs or add each other',
    anonymousAllowed: 'Members may post under a daily alias',
    approveJoins: 'An admin lets each new member in',
    onlyAdminsPost: 'Everyone else can only read',
    slowModeMs: 'Members wait between posts',
  },
  slowModeHint:
    'How long each member waits between posts. Admins wait only when they post anonymously.',
  on: 'On',
  off: 'Off',
  edit: {
    title: 'Edit group',
    description: 'Description',
    descriptionHint: 'Up to {{limit, number}} characters. Only members can read it.',
    discard: {
      title: 'Discard your changes?',
      message: 'The group stays as it was.',
      action: 'Discard',
    },
  },
  leave: 'Leave group',
  dissolve: 'Dissolve',
  successor: {
    title: 'Choose a new owner first',
    message: 'Open a member’s card and choose Make owner. Then you can leave.',
    action: 'Show members',
  },
  endings: {
    left: 'You left this group',
    removed: 'You were removed from this group',
    dissolved: 'This group was dissolved',
  },

  addMembers: 'Add members',
  add: 'Add to group',
  alreadyIn: 'Already a member',
  awaitingApproval: 'They will join once an admin approves.',
  notAdded_one: '{{name}} was not added. {{cause}}',
  notAdded_other: '{{count, number}} people were not added. {{name}}: {{cause}}',

  members: {
    title: 'Members',
    search: 'Search by name or ID',
    searchNames: 'Search by name',
    adminHint: 'Mute or remove a member',
    noMatch: 'No member matches that',
    offline:
      'These are the members that your phone knows by name. The full list loads once you are back online.',
    select: 'Select',
    selectAll: 'Select these {{listed, number}}',
    invited: 'Invited',
  },
  member: {
    title: 'Member',
    gone: 'No longer in this group',
    protected: 'Protection is on, so members cannot see IDs or add each other.',
    mute: 'Mute member',
    unmute: 'Unmute member',
    appoint: 'Make admin',
    demote: 'Dismiss as admin',
    handOver: 'Make owner',
    remove: 'Remove member',
  },
  mutedUntil: 'Muted until {{time}}',
  mute: {
    title: 'Mute {{name}}',
    memberHint: 'They can read, but not post. Everyone sees that you muted them.',
    aliasHint:
      'Its author cannot post anonymously for this long, under any alias. Nobody learns who they are.',
    done: '{{name}} is muted for {{duration}}',
    lift: 'Unmute',
    lifted: '{{name}} is no longer muted',
  },
  removal: {
    several_one: 'Remove {{count, number}} member',
    several_other: 'Remove {{count, number}} members',
    title: 'Remove {{who}}?',
    message: 'They can read nothing new, and only an admin can add them back.',
    linkIsOpen: 'With a new account they could still use an open invite link.',
    action: 'Remove',
    andReset: 'Remove and reset the link',
    rekeying: 'Changing the group’s key',
    starting: 'Removing members first',
    sealed: 'Sealed for {{done, number}} of {{total, number}} members',
    done: 'Removed {{who}}',
  },
  claim: {
    waiting: {
      title: 'New key not confirmed',
      admin:
        'This account started over on a new phone. Ask them, outside Waxwing, whether it was them. Unless it is rejected, the key counts from {{time}}.',
      holder:
        'You started over. You get your full place back when an admin confirms your key or, unless it is rejected, from {{time}}.',
    },
    vetoed: {
      title: 'New key rejected',
      admin:
        'This account started over, and an admin rejected its new key. Confirm it only if you know that it is theirs.',
      holder:
        'You get your full place back only when an admin confirms your key. Ask one outside this group.',
    },
    confirm: 'Confirm new key',
    veto: 'Reject new key',
  },
  posting: {
    as: 'Posting as {{name}}',
    anonymous: 'Anonymous',
    anonymousOff: 'Anonymous posts are off in this group.',
    aliasMuted: 'Your anonymous posts are muted until {{time}}.',
    unmask: 'Tap the mask to post under your name.',
    slowMode: 'Slow mode: you can post in {{wait}}',
    awaitingAdmin: 'You can read and post again once an admin confirms your new key',
  },

  and: '{{first}} and {{last}}',
  comma: ', ',
  others_one: '{{count, number}} other',
  others_other: '{{count, number}} others',

  join,
  lines,
  link,
  questions,
  requests,
} as const;
