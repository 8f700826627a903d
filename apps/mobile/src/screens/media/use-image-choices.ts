import { delay } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { usePermission } from '../../hooks/use-permission';
import type { ImageSource } from '../../media/parts';
import { PHOTO_SIDE } from '../../media/redraw-image';
import type { MenuChoice } from '../../store/prompt';

interface Picking<Image> {
  limit: number;
  /** The picked file itself goes no further than this. */
  redraw: (file: Uint8Array) => Image;
  onPicked: (images: Image[]) => unknown;
}

/** "Choose a photo" and "Take a photo", for a menu. */
export function useImageChoices<Image>({ limit, redraw, onPicked }: Picking<Image>) {
  const { t } = useTranslation();
  const { imagePicker } = usePlatform();
  const obtain = usePermission();

  const pick = useAction(async (source: ImageSource) => {
    if (source === 'camera' && !(await obtain('camera'))) return;
    const images = [];
    for (const file of await imagePicker.pick({ source, limit, longestSide: PHOTO_SIDE })) {
      // Redrawing holds the thread, so the screen gets a turn before each.
      await delay(0);
      images.push(redraw(file));
    }
    if (images.length > 0) await onPicked(images);
  });

  const choices: MenuChoice[] = [
    { label: t('media.choosePhoto'), icon: 'image', onPress: () => pick.run('library') },
    { label: t('media.takePhoto'), icon: 'camera', onPress: () => pick.run('camera') },
  ];
  return { choices, busy: pick.busy };
}
