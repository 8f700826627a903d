import { wordsOf, type Message } from '@waxwing/client/conversations/message';
import { textDirection } from '@waxwing/shared/text';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { openInApp } from '../../store/opened-link';
import { showToast } from '../../store/toast';
import { tonesOn } from './Bubble';
import { toSpans } from './spans';

/** A message's text or caption. A link is opened on a tap, and nothing is fetched before that. */
export function RichText({ message }: { message: Message }) {
  const { t } = useTranslation();
  const words = wordsOf(message.content);
  if (!words) return null;
  const tone = message.mine ? 'ink' : 'accent';
  function open(href: string) {
    // An invite's secret must not go to another app that claims our scheme.
    if (openInApp(href)) return;
    Linking.openURL(href).catch(() => showToast(t('conversation.cannotOpenLink'), 'failed'));
  }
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
                onPress={() => open(span.href)}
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
