import { toBase64 } from '@waxwing/shared/bytes';
import { getAvatar, removeAvatar, setAvatar } from '@waxwing/shared/media/endpoints';
import type { Api } from '../api/api';
import type { Core } from '../core';
import type { Shelf } from '../store/shelf';

/** About 25 MB. Beyond it, the avatars that were fetched longest ago make room. */
const KEPT_AVATARS = 1000;

export interface AvatarName {
  /** An account or a seat. */
  holderId: string;
  avatarId: string;
}

const avatars: Shelf<AvatarName & { base64: string; fetchedAt: number }> = {
  name: 'avatars',
  keyOf: ({ holderId }) => holderId,
  rankOf: ({ fetchedAt }) => fetchedAt,
};

export const changeAvatar = (api: Api, bytes: Uint8Array | undefined) =>
  bytes ? api.call(setAvatar, { bytes }) : api.call(removeAvatar, {});

export const fetchAvatar = async (api: Api, { avatarId }: AvatarName) =>
  toBase64(await api.call(getAvatar, { avatarId }));

/** A JPEG in base64. Once fetched, it shows without a network. */
export async function readAvatar({ api, store, now }: Core, name: AvatarName) {
  const kept = await store.get(avatars, name.holderId);
  if (kept?.avatarId === name.avatarId) return kept.base64;

  const base64 = await fetchAvatar(api, name);
  await store.write(async (tx) => {
    const limit = Math.max(0, (await store.count(avatars)) + 1 - KEPT_AVATARS);
    for (const { holderId } of await tx.list(avatars, { limit })) tx.delete(avatars, holderId);
    tx.put(avatars, { ...name, base64, fetchedAt: now() });
  });
  return base64;
}
