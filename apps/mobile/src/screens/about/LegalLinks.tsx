import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { size, space } from '../../theme/tokens';
import { useOpenPage } from './use-open-page';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

/** The small print under a button that binds someone to it. */
export function LegalLinks() {
  const { t } = useTranslation();
  const open = useOpenPage();
  return (
    <View style={styles.links}>
      {LEGAL_PAGES.map((page) => (
        <Tappable key={page} role="link" onPress={() => open(page)} style={styles.link}>
          <Text variant="caption" tone="quiet" style={styles.underlined}>
            {t(`about.pages.${page}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

export function LegalRows() {
  const { t } = useTranslation();
  const open = useOpenPage();
  return LEGAL_PAGES.map((page) => (
    <ListRow
      key={page}
      role="link"
      title={t(`about.pages.${page}`)}
      trailing={<Icon name="outward" size={16} tone="quiet" />}
      onPress={() => open(page)}
    />
  ));
}

const styles = StyleSheet.create({
  links: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: size.target, justifyContent: 'center', paddingHorizontal: space.s },
  underlined: { textDecorationLine: 'underline' },
});
