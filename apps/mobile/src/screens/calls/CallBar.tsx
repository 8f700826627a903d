import { useNavigation } from '@react-navigation/native';
import { isLive } from '@waxwing/client/calls/call';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useCall } from '../../queries/calls';
import { fills, MAX_BAR_FONT_SCALE, size, space } from '../../theme/tokens';
import { CallStatus } from './CallStatus';
import { KIND_ICONS } from './describe-call';

/** Under every screen's header while a call goes on. */
export function CallBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const call = useCall((current) => (isLive(current) ? current : undefined));
  if (!call) return null;
  return (
    <Tappable
      onPress={() => navigation.navigate('Call', undefined, { pop: true })}
      pressedColor={fills.callPressed}
      style={styles.bar}
    >
      <Icon name={call.microphone ? KIND_ICONS[call.kind] : 'microphoneOff'} tone="white" />
      <View style={styles.words}>
        <Text variant="strong" tone="white" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('calls.return')}
        </Text>
        <CallStatus call={call} tone="white" />
      </View>
      <Icon name="forward" size={18} tone="white" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    backgroundColor: fills.call,
  },
  words: { flex: 1 },
});
