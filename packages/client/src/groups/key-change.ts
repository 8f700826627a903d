import { generateGroupKey, stepKey, stepSalt } from '@waxwing/crypto/groups/group-key';
import { seatsFor } from '@waxwing/crypto/groups/rules/arrivals';
import { fromBase64 } from '@waxwing/shared/bytes';
import type { Newcomer } from '@waxwing/shared/groups/entries';
import { getsGroupKey, isReady } from '@waxwing/shared/groups/roster';
import type { Core } from '../core';
import { amend } from './amend';
import { keepCheckedKeys, readCheckedKeys } from './checked-keys';
import type { GroupContext } from './context';
import type { Holding } from './holding';
import { Sealing, type OnProgress } from './sealing';

/** Gives a way to draft a rekey which, asked again after a lost race, seals only what has changed. */
function rekeying(core: Core, onProgress?: OnProgress) {
  let sealing: Sealing | undefined;
  return async (holding: Holding, newcomers: Newcomer[] = []) => {
    const { store, parts, inBackground } = core;
    const { groupId } = holding.roster;
    const seated = (await holding.seats.all()).filter(getsGroupKey);
    const recipients = [...seated, ...(await seatsFor(parts.primitives, newcomers))];
    if (!sealing || sealing.wouldLeakBeyond(recipients)) {
      const checked = await readCheckedKeys(store, groupId);
      sealing = new Sealing(core, generateGroupKey(parts.primitives), checked);
    }
    const { checked } = sealing;
    const draft = await sealing.draft(
      holding,
      { type: 'rekey', newcomers },
      recipients,
      onProgress,
    );
    inBackground(store.write((tx) => keepCheckedKeys(tx, groupId, checked, recipients)));
    return draft;
  };
}

/** Gives a way to draft the entry that seats newcomers: a step, or without the key, a rekey. */
export function welcoming(core: Core) {
  const { primitives } = core.parts;
  const draftRekey = rekeying(core);
  return async (holding: Holding, newcomers: Newcomer[]) => {
    if (!holding.groupKey) return draftRekey(holding, newcomers);
    const salt = await stepSalt(primitives, holding.roster.hash, newcomers);
    const groupKey = await stepKey(primitives, fromBase64(holding.groupKey.secret), salt);
    const recipients = await seatsFor(primitives, newcomers);
    return new Sealing(core, groupKey).draft(holding, { type: 'step', newcomers }, recipients);
  };
}

export const mayRekey = ({ seat, signing }: Holding) => signing !== undefined && isReady(seat);

export function rekeyWhile(
  context: GroupContext,
  groupId: string,
  isNeeded: (holding: Holding) => boolean,
  onProgress?: OnProgress,
) {
  const draftRekey = rekeying(context, onProgress);
  const drafter = (holding: Holding) =>
    mayRekey(holding) && isNeeded(holding) ? draftRekey(holding) : undefined;
  return context.keyLock(groupId).runExclusive(() => amend(context, groupId, drafter));
}

export const rekeyIfDue = (context: GroupContext, groupId: string, onProgress?: OnProgress) =>
  rekeyWhile(context, groupId, ({ roster }) => roster.rekeyDue, onProgress);
