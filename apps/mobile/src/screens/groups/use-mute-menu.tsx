import { DAY_MS, HOUR_MS, MINUTE_MS } from '@waxwing/shared/time';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { MenuHint } from '../../components/MenuHint';
import { useAction } from '../../hooks/use-action';
import { useFormats } from '../../i18n/formats';
import { showMenu } from '../../store/prompt';
import { showToast } from '../../store/toast';

const DURATIONS_MS = [10 * MINUTE_MS, HOUR_MS, DAY_MS, 7 * DAY_MS, 30 * DAY_MS];

/** A member or an alias. */
interface Speaker {
  name: string;
  hint: string;
  mute: (durationMs: number) => Promise<unknown>;
  /** For an alias, of which nobody can ask whether it is muted. */
  unmute?: () => Promise<unknown>;
}

/** Asks for how long, and then mutes. */
export function useMuteMenu() {
  const { t } = useTranslation();
  const formats = useFormats();
  const { run, busy } = useAction(async ({ name, mute, forMs }: Speaker & { forMs: number }) => {
    await mute(forMs);
    showToast(t('groups.mute.done', { name, duration: formats.duration(forMs) }));
  });
  const lift = useAction(async ({ name, unmute }: Speaker) => {
    await unmute?.();
    showToast(t('groups.mute.lifted', { name }));
  });
  const show = (speaker: Speaker) =>
    showMenu({
      title: t('groups.mute.title', { name: speaker.name }),
      content: <MenuHint>{speaker.hint}</MenuHint>,
      choices: compact([
        ...DURATIONS_MS.map((forMs) => ({
          label: formats.duration(forMs),
          onPress: () => run({ ...speaker, forMs }),
        })),
        speaker.unmute && { label: t('groups.mute.lift'), onPress: () => lift.run(speaker) },
      ]),
    });
  return { show, busy };
}
