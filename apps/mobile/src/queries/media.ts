import { skipToken, useQuery } from '@tanstack/react-query';
import type { Message } from '@waxwing/client/conversations/message';
import { messagesOf } from '@waxwing/client/conversations/shelves';
import { fetchAvatar, type AvatarName } from '@waxwing/client/media/avatars';
import { toBase64 } from '@waxwing/shared/bytes';
import { Refusal } from '@waxwing/shared/errors';
import { imageKindOf } from '@waxwing/shared/media/image-kind';
import { useClient, useMessenger } from '../hooks/services';
import { useLocalQuery } from '../hooks/use-local-query';

/** Images are shown from memory, so no image library ever has a file of one to cache. */
export const jpegUri = (base64: string) => `data:image/jpeg;base64,${base64}`;

export function usePhotoUri({ conversationId, id }: Message) {
  const { media } = useMessenger();
  return useQuery({
    queryKey: ['photo', conversationId, id],
    async queryFn() {
      const file = await media.open({ conversationId, id });
      // A sender does not get to choose which of the phone's decoders runs.
      if (imageKindOf(file) !== 'jpeg') throw new Refusal('ATTACHMENT_DAMAGED');
      return jpegUri(toBase64(file));
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}

export const useGalleryPlace = (conversationId: string, id: string) =>
  useLocalQuery({
    key: ['gallery', conversationId, id],
    shelves: [messagesOf(conversationId)],
    read: async ({ media }) => (await media.findImage(conversationId, id)) ?? null,
  });

export function useAvatarUri(holderId: string, avatarId: string | null | undefined) {
  const client = useClient();

  async function read(name: AvatarName) {
    const state = client.state.getState();
    if (state.status === 'signedIn') return jpegUri(await state.messenger.media.readAvatar(name));
    return state.status === 'settingUp'
      ? jpegUri(await fetchAvatar(state.session.api, name))
      : null;
  }

  return useQuery({
    queryKey: ['avatar', avatarId],
    queryFn: avatarId ? () => read({ holderId, avatarId }) : skipToken,
    staleTime: Infinity,
  }).data;
}
