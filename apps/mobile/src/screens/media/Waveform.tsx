import { FULL_BAR } from '@waxwing/client/media/content';
import Svg, { Path } from 'react-native-svg';
import { useToneColor, type Tone } from '../../theme/tones';

const HEIGHT = 28;
const SILENCE_HEIGHT = 2;
const BAR_SHARE = 0.55;

interface WaveformProps {
  bars: readonly number[];
  tone: Tone;
  /** How much of it has been played, from 0 to 1. The rest is faint. */
  played?: number;
}

export function Waveform({ bars, tone, played = 1 }: WaveformProps) {
  const color = useToneColor(tone);
  const outlines = bars.map((bar, index) => {
    const height = Math.max(SILENCE_HEIGHT, (HEIGHT * bar) / FULL_BAR);
    return `M${index} ${(HEIGHT - height) / 2}h${BAR_SHARE}v${height}h${-BAR_SHARE}z`;
  });
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${bars.length} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path d={outlines.join('')} fill={color} opacity={0.45} />
      <Path d={outlines.slice(0, Math.round(played * bars.length)).join('')} fill={color} />
    </Svg>
  );
}
