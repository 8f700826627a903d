import { chunk } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';
import allEmoji from 'unicode-emoji-json/data-ordered-emoji.json';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../theme/theme';
import { size, space } from '../../../theme/tokens';
import type { MessageProps } from '../bodies/message-type';
import { EmojiButton } from './EmojiButton';
import { useReact } from './use-react';

const ROWS = 5;

/** Unicode's groups, each by its first emoji. */
const GROUPS = [
  ['smileys', '😀'],
  ['people', '👋'],
  ['nature', '🐵'],
  ['food', '🍇'],
  ['places', '🌍'],
  ['activities', '🎃'],
  ['objects', '👓'],
  ['symbols', '🏧'],
  ['flags', '🏁'],
] as const;

function emojiOf(group: number) {
  const [start, end] = GROUPS.slice(group).map(([, first]) => allEmoji.indexOf(first));
  return allEmoji.slice(start, end);
}

/** Every emoji, in columns that scroll sideways as on a keyboard. */
export function EmojiGrid(props: MessageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const react = useReact(props);
  const [group, setGroup] = useState(0);
  return (
    <>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.inset}
      >
        {GROUPS.map(([name], index) => (
          <Tappable
            key={name}
            role="tab"
            aria-selected={index === group}
            onPress={() => setGroup(index)}
            style={[styles.tab, index === group && styles.openTab]}
          >
            <Text variant="strongCaption" tone={index === group ? 'text' : 'quiet'}>
              {t(`conversation.reactions.groups.${name}`)}
            </Text>
          </Tappable>
        ))}
      </ScrollView>
      <FlatList
        key={group}
        horizontal
        data={chunk(emojiOf(group), ROWS)}
        contentContainerStyle={styles.inset}
        renderItem={({ item }) => (
          <View>
            {item.map((emoji) => (
              <EmojiButton key={emoji} emoji={emoji} onPress={react} />
            ))}
          </View>
        )}
      />
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  inset: { paddingHorizontal: space.s, paddingBottom: space.s },
  tab: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  openTab: { borderColor: theme.accent },
}));
