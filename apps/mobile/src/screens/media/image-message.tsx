import { useNavigation } from '@react-navigation/native';
import { fromBase64 } from '@waxwing/shared/bytes';
import { attempt } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { thumbHashToDataURL } from 'thumbhash';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { describeError } from '../../i18n/describe-error';
import { imageInBrief } from '../../i18n/in-brief';
import { usePhotoUri } from '../../queries/media';
import { fills, radius, space } from '../../theme/tokens';
import type { BodyProps, MessageType } from '../conversation/bodies/message-type';
import { Bubble } from '../conversation/Bubble';
import { BubbleButton } from '../conversation/BubbleButton';
import { RichText } from '../conversation/RichText';
import { frameOf } from './photo-frame';
import { TransferBadge } from './TransferBadge';

const BORDER = space.xs;

const Placeholder = memo(function Placeholder({ thumbHash }: { thumbHash: string }) {
  const [, uri] = attempt(() => thumbHashToDataURL(fromBase64(thumbHash)));
  return uri ? (
    <Image aria-hidden source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
  ) : null;
});

function Photo({ chat, message, content }: BodyProps<'image'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: uri, error, refetch } = usePhotoUri(message);
  return (
    <BubbleButton
      aria-label={error ? undefined : t('media.photo')}
      onPress={() =>
        error ? void refetch() : navigation.navigate('Photo', { chat, messageId: message.id })
      }
      style={[styles.photo, frameOf(content)]}
    >
      <Placeholder thumbHash={content.placeholder} />
      {uri ? (
        <Image aria-hidden source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : null}
      {error && (
        <View style={styles.failure}>
          <Icon name="retry" tone="cream" label={t('common.tryAgain')} />
          <Text variant="caption" tone="cream" centered>
            {describeError(t, error)}
          </Text>
        </View>
      )}
      <TransferBadge message={message} />
    </BubbleButton>
  );
}

function ImageBody(props: BodyProps<'image'>) {
  const { message, content } = props;
  return (
    <View style={{ width: frameOf(content).width + 2 * BORDER }}>
      <Bubble message={message}>
        <Photo {...props} />
        <RichText message={message} />
      </Bubble>
    </View>
  );
}

function ImagePreview({ content }: BodyProps<'image'>) {
  return imageInBrief(useTranslation().t, content);
}

export const imageMessage: MessageType<'image'> = {
  Body: ImageBody,
  Preview: ImagePreview,
  hasControls: true,
  textToCopy: ({ body }) => body,
};

const styles = StyleSheet.create({
  photo: {
    overflow: 'hidden',
    marginHorizontal: BORDER - space.m,
    marginTop: BORDER - space.s,
    marginBottom: space.xs,
    borderRadius: radius.s,
  },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.s,
    backgroundColor: `${fills.ink}C0`,
  },
});
