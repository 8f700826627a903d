import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useScript } from '../i18n/ScriptProvider';
import { useToneColor, type Tone } from '../theme/tones';
import { DIRECTIONAL_ICONS, ICON_PATHS, type IconName } from './icon-paths';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Only for an icon that says something which no text beside it does. */
  label?: string;
}

export function Icon({ name, size = 22, tone = 'text', label }: IconProps) {
  const color = useToneColor(tone);
  const mirrored = useScript().direction === 'rtl' && DIRECTIONAL_ICONS.has(name);
  return (
    <View
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
      style={mirrored && styles.mirrored}
    >
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={ICON_PATHS[name]}
          fill="none"
          stroke={color}
          strokeWidth={1.7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
