import { DAY_MS, HOUR_MS, MINUTE_MS } from '@waxwing/shared/time';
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
}

/** Asks for how long, and then mutes. */
export function useMuteMenu() {
  const { t } = useTranslation();
  const formats = useFormats();
  const { run, busy } = useAction(async ({ name, mute, forMs }: Speaker & { forMs: number }) => {
    await mute(forMs);
    showToast(t('groups.mute.done', { name, duration: formats.duration(forMs) }));
  });
  const show = (speaker: Speaker) =>
    showMenu({
      title: t('groups.mute.title', { name: speaker.name }),
      content: <MenuHint>{speaker.hint}</MenuHint>,
      choices: DURATIONS_MS.map((forMs) => ({
        label: formats.duration(forMs),
        onPress: () => run({ ...speaker, forMs }),
      })),
    });
  return { show, busy };
}
