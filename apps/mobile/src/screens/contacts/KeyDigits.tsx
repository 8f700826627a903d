import { chunk } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useCopy } from '../../hooks/use-copy';
import { useIsNarrow } from '../../hooks/use-is-narrow';
import { themedStyles } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE, space } from '../../theme/tokens';

const GROUPS_PER_LINE = 3;

/** A fingerprint or safety code, laid out for two people to compare. */
export function KeyDigits({ groups }: { groups: string[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const copy = useCopy();
  const isNarrow = useIsNarrow();
  return (
    <>
      <View style={styles.panel}>
        {chunk(groups, GROUPS_PER_LINE).map((line, index) => (
          <Text
            key={index}
            variant="title"
            centered
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={[styles.line, isNarrow && styles.tight]}
          >
            {line.join('\u2002')}
          </Text>
        ))}
      </View>
      <Button variant="secondary" label={t('common.copy')} onPress={() => copy(groups.join(' '))} />
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  panel: { gap: space.m, paddingVertical: space.xxl, backgroundColor: theme.surface },
  line: { fontSize: 19, fontVariant: ['tabular-nums'], letterSpacing: 1, writingDirection: 'ltr' },
  tight: { fontSize: 17, letterSpacing: 0.5 },
}));
