import { MAX_DEVICE_NAME_GRAPHEMES } from '@waxwing/shared/devices/limits';
import { uuid } from '@waxwing/shared/fields';
import { cleanName, firstGraphemes } from '@waxwing/shared/text';
import { z } from 'zod';
import type { Core } from '../core';
import type { Shelf } from '../store/shelf';

const deviceName = z.object({ id: uuid, name: z.string() });

const namesContent = z.object({ type: z.literal('device-names'), names: z.array(deviceName) });

/** What my devices are called, which only they know. */
export const deviceNames: Shelf<z.infer<typeof deviceName>> = {
  name: 'device-names',
  keyOf: ({ id }) => id,
};

export const asDeviceName = (model: string) =>
  firstGraphemes(cleanName(model), MAX_DEVICE_NAME_GRAPHEMES);

export function hearNames({ handlers }: Core) {
  handlers.onContent(namesContent, (tx, { names }, { author }) => {
    if (author.mine) for (const named of names) tx.put(deviceNames, named);
  });
}

export const shareNames = ({ store, outbox, identity }: Core, deviceIds: string[]) =>
  store.write(async (tx) => {
    const names = [...(await tx.getMany(deviceNames, deviceIds)).values()];
    await outbox.add<z.infer<typeof namesContent>>(tx, {
      conversation: { kind: 'direct', id: identity.userId },
      lasting: true,
      content: { type: 'device-names', names },
    });
  });
