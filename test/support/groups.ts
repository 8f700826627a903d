import type { Message } from '@waxwing/client/conversations/message';
import { groupChat } from '@waxwing/client/groups/shelves';
import type { Group } from '@waxwing/client/groups/view';
import { until } from '@waxwing/dev/until';
import { isMatch } from 'es-toolkit/compat';
import type { Person } from './people';

/** Waits until the group looks like this on each of these phones. */
export async function allSee(people: Person[], groupId: string, expected: Partial<Group>) {
  for (const person of people) {
    await until(`${person.nickname} sees the group as ${JSON.stringify(expected)}`, async () =>
      isMatch((await person.messenger.groups.get(groupId)) ?? {}, expected),
    );
  }
}

/** Founds a group with the owner's contacts, and waits until all of them can post. */
export async function makeGroup(owner: Person, contacts: Person[] = [], name = 'Birders') {
  const groupId = await owner.messenger.groups.create(name);
  const userIds = contacts.map(({ userId }) => userId);
  await owner.messenger.groups.add(groupId, userIds);
  await allSee([owner, ...contacts], groupId, { state: 'active' });
  await until('the owner has seen every seat taken', async () => {
    const { members } = await owner.messenger.groups.members.page(groupId);
    return members.every(({ invited }) => !invited);
  });
  return groupId;
}

/** Waits until they can post. The server asks for a step only every two seconds of its clock. */
export async function joinByLink(person: Person, link: string) {
  const { groupId } = await person.messenger.groups.joining.join(link);
  await allSee([person], groupId, { state: 'active' });
  return groupId;
}

export async function seatOf(person: Person, groupId: string) {
  const group = await person.messenger.groups.get(groupId);
  if (!group) throw new Error(`${person.nickname} is not in the group`);
  return group.mySeatId;
}

/** Oldest first. */
export const messagesIn = async (person: Person, groupId: string) =>
  (await person.messenger.messages.page(groupId)).reverse();

export const textsIn = async (person: Person, groupId: string) =>
  (await messagesIn(person, groupId)).flatMap(({ content, status }) =>
    content.type === 'text' && status !== 'failed' ? content.body : [],
  );

export const linesIn = async (person: Person, groupId: string) =>
  (await messagesIn(person, groupId)).flatMap(({ content }) =>
    content.type === 'system' ? content.line : [],
  );

/** Waits for a message to be there and no longer on its way. */
export async function settled(person: Person, groupId: string, id: string) {
  let message: Message | undefined;
  await until(`${person.nickname} has the post ${id}`, async () => {
    message = (await messagesIn(person, groupId)).find((candidate) => candidate.id === id);
    return message && message.status !== 'sending';
  });
  return message as Message;
}

/** Answers with the sender's copy, once the server has taken or refused it. */
export async function post(
  person: Person,
  groupId: string,
  text: string,
  options?: { anonymous?: boolean },
) {
  const id = await person.messenger.messages.sendText(groupChat(groupId), text, options);
  return settled(person, groupId, id);
}
