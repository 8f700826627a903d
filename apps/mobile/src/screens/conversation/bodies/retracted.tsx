import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../theme/theme';
import { radius, size, space } from '../../../theme/tokens';
import type { BodyProps, MessageType } from './message-type';

function RetractedWords({ message: { mine }, content: { by } }: BodyProps<'retracted'>) {
  return useTranslation().t(`conversation.retracted.${by === 'author' && mine ? 'me' : by}`);
}

function RetractedBody(props: BodyProps<'retracted'>) {
  const styles = useStyles();
  return (
    <View style={styles.outline}>
      <Icon name="block" size={14} tone="quiet" />
      <Text variant="caption" tone="quiet" style={styles.words}>
        <RetractedWords {...props} />
      </Text>
    </View>
  );
}

export const retractedMessage: MessageType<'retracted'> = {
  Body: RetractedBody,
  Preview: RetractedWords,
};

const useStyles = themedStyles((theme) => ({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderWidth: size.hairline,
    borderRadius: radius.m,
    borderColor: theme.hairline,
  },
  words: { flexShrink: 1 },
}));
