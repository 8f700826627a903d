import { wordsOf, type Message } from '@waxwing/client/conversations/message';
import { textDirection } from '@waxwing/shared/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { tonesOn } from './Bubble';
import { openLink } from './open-link';
import { toSpans } from './spans';

/** A message's text or caption. A link is opened on a tap, and nothing is fetched before that. */
export function RichText({ message }: { message: Message }) {
  const { t } = useTranslation();
  const words = wordsOf(message.content);
  if (!words) return null;
  const tone = message.mine ? 'ink' : 'accent';
  return (
    <Text tone={tonesOn(message).text} direction={textDirection(words.body)}>
      {toSpans(words).map((span, index) => {
        switch (span.kind) {
          case 'plain':
            return span.text;
          case 'mention':
            return (
              <Text key={index} variant="button" tone={tone}>
                {span.text}
              </Text>
            );
          case 'link':
            return (
              <Text
                key={index}
                role="link"
                tone={tone}
                onPress={() => openLink(t, span.href)}
                style={styles.link}
              >
                {span.text}
              </Text>
            );
        }
      })}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
