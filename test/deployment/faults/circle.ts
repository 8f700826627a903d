import type { Context } from '@waxwing/api/context';
import { balancesOf } from '@waxwing/api/wallet/statement';
import { groupChat } from '@waxwing/client/groups/shelves';
import { isPresent } from '@waxwing/client/wallet/content';
import { sendBag, sendGift } from '@waxwing/shared/wallet/endpoints';
import { invariant, sum } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { makeGroup, messagesIn, seatOf } from '../../support/groups';
import { befriend } from '../../support/people';
import { giveCoins } from '../../support/wallet';
import { insist } from './insist';
import type { Player } from './player';
import { Voice, type Screen } from './voice';

const FIRST_COINS = 100_000;
const BAG_COINS = 30;
const ROSE = { giftItemId: 'rose', coins: 1 } as const;

/** `coins` and `gifts` follow from the answers that the player was given, and from nothing else. */
interface Member {
  player: Player;
  seatId: string;
  coins: number;
  gifts: number;
}

function directVoices(one: Player, other: Player) {
  const screens: Screen[] = [
    [one, other.userId],
    [other, one.userId],
  ];
  return screens.map(([speaker, id]) => new Voice(speaker, { kind: 'direct', id }, screens));
}

/** A host and some guests, with a group for all and a direct chat between the host and each. */
export class Circle {
  coinOperations = 0;
  private readonly presentIds: string[] = [];
  private turn = 0;

  private constructor(
    private readonly groupId: string,
    private readonly members: Member[],
    readonly voices: Voice[],
  ) {}

  static async form(context: Context, [host, ...guests]: Player[]) {
    invariant(host, 'A circle needs a host.');
    const players = [host, ...guests];
    await Promise.all(guests.map((guest) => befriend(guest, host)));
    const groupId = await makeGroup(host, guests);
    const members: Member[] = [];
    for (const player of players) {
      await giveCoins({ context }, player, FIRST_COINS);
      members.push({ player, seatId: await seatOf(player, groupId), coins: FIRST_COINS, gifts: 0 });
    }
    const screens = players.map((player): Screen => [player, groupId]);
    return new Circle(groupId, members, [
      ...players.map((player) => new Voice(player, groupChat(groupId), screens)),
      ...guests.flatMap((guest) => directVoices(host, guest)),
    ]);
  }

  /** The next member gives a gift and a lucky bag, and everyone claims from the bag at once. */
  async trade() {
    const { groupId, members } = this;
    const giver = members[this.turn++ % members.length];
    const receiver = members[this.turn % members.length];
    invariant(giver && receiver, 'The circle is empty.');

    const giftOrder = { orderId: randomUUID(), groupId, to: receiver.seatId, ...ROSE };
    const gift = await insist(() => giver.player.api.call(sendGift, giftOrder));
    const bagOrder = {
      orderId: randomUUID(),
      groupId,
      totalCoins: BAG_COINS,
      shares: members.length,
    };
    const bag = await insist(() => giver.player.api.call(sendBag, bagOrder));
    giver.coins -= ROSE.coins + BAG_COINS;
    receiver.gifts += ROSE.coins;
    this.presentIds.push(gift.id, bag.id);

    const claims = members.map(async (member) => {
      const { won = 0 } = await insist(() => member.player.messenger.wallet.claim(groupId, bag.id));
      member.coins += won;
      return won;
    });
    expect(sum(await Promise.all(claims))).toBe(BAG_COINS);
    this.coinOperations += 2 + claims.length;
  }

  async expectChatsWhole() {
    for (const voice of this.voices) await voice.heard();
    for (const screen of new Set(this.voices.flatMap(({ screens }) => screens))) {
      const [reader, chatId] = screen;
      const presentIds = chatId === this.groupId ? this.presentIds : [];
      for (const id of presentIds.slice(-1)) {
        await insist(async () =>
          expect(await reader.messenger.messages.get(chatId, id)).toBeDefined(),
        );
      }
      const shown = await messagesIn(reader, chatId);
      const texts = shown.flatMap(({ content }) => (content.type === 'text' ? content.body : []));
      for (const voice of this.voices) {
        if (voice.screens.includes(screen)) voice.expectOnceAndInOrder(texts);
      }
      expect(shown.filter(({ content }) => isPresent(content)).map(({ id }) => id)).toEqual(
        presentIds,
      );
    }
  }

  async expectCoinsRight({ db }: Context) {
    for (const { player, coins, gifts } of this.members) {
      expect(await balancesOf(db, player.userId)).toEqual({ coins, gifts });
      await insist(() => player.messenger.wallet.refresh());
      expect(await player.messenger.wallet.balances()).toEqual({ coins, gifts });
    }
  }
}
