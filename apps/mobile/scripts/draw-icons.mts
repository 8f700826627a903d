// Draws both projects' icons and launch images from the mark. Run it when the mark changes.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { MARK_FACETS } from '../src/brand/mark-facets';
import { fills } from '../src/theme/tokens';

const IOS = 'ios/Waxwing/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const MARK_GRID = 100;

/** Keeps the tail inside the circle that no launcher's mask cuts: 66 of an icon's 108 dp. */
const ADAPTIVE_MARGIN = 60;

interface Drawing {
  size: number;
  /** Space on each side of the mark, in units of its grid. */
  margin: number;
  facets?: { fill: string; outline: string }[];
}

function svg({ size, margin, facets = MARK_FACETS }: Drawing) {
  const side = MARK_GRID + 2 * margin;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${-margin} ${-margin} ${side} ${side}">
${facets.map(({ fill, outline }) => `  <path fill="${fill}" d="${outline}"/>`).join('\n')}
</svg>
`;
}

function vectorDrawable({ size, margin, facets = MARK_FACETS }: Drawing) {
  const side = MARK_GRID + 2 * margin;
  const paths = facets.map(
    ({ fill, outline }) =>
      `        <path android:fillColor="${fill}" android:fillType="evenOdd" android:pathData="${outline}" />`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp" android:height="${size}dp"
    android:viewportWidth="${side}" android:viewportHeight="${side}">
    <group android:translateX="${margin}" android:translateY="${margin}">
${paths.join('\n')}
    </group>
</vector>
`;
}

// The App Store refuses an icon that has an alpha channel.
const opaquePng = (drawing: Drawing) =>
  sharp(Buffer.from(svg(drawing)))
    .flatten({ background: fills.ink })
    .png()
    .toBuffer();

const outlineOf = (parts: string[]) =>
  MARK_FACETS.filter(({ part }) => parts.includes(part))
    .map(({ outline }) => outline)
    .join('');

// For icons that the system paints in one colour. Parts that share the body's path become holes.
const silhouette = [['tail'], ['body', 'mask', 'wax'], ['beak']].map((parts) => ({
  fill: '#FFFFFF',
  outline: outlineOf(parts),
}));

const adaptive = { size: 108, margin: ADAPTIVE_MARGIN };

const files = {
  [`${IOS}/AppIcon.appiconset/icon.png`]: await opaquePng({ size: 1024, margin: 22 }),
  [`${IOS}/Mark.imageset/mark.svg`]: svg({ size: 120, margin: 0 }),
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`]: await opaquePng({ size: 192, margin: 22 }),
  [`${ANDROID}/drawable/ic_launcher_foreground.xml`]: vectorDrawable(adaptive),
  [`${ANDROID}/drawable/ic_launcher_monochrome.xml`]: vectorDrawable({
    ...adaptive,
    facets: silhouette,
  }),
  [`${ANDROID}/drawable/ic_notification.xml`]: vectorDrawable({
    size: 24,
    margin: 5,
    facets: silhouette,
  }),
};

for (const [name, content] of Object.entries(files)) {
  const file = path.resolve(import.meta.dirname, '..', name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
}
