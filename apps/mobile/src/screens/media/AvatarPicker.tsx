import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../brand/Avatar';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Tappable } from '../../components/Tappable';
import { useAccount, useClient } from '../../hooks/services';
import { useAction } from '../../hooks/use-action';
import { redrawAvatar } from '../../media/redraw-image';
import { showMenu, type MenuChoice } from '../../store/prompt';
import { fills, radius, space } from '../../theme/tokens';
import { useImageChoices } from './use-image-choices';

/** My own avatar, which a tap changes at once. */
export function AvatarPicker() {
  const { t } = useTranslation();
  const client = useClient();
  const { id, avatarId } = useAccount();
  const picking = useImageChoices({
    limit: 1,
    redraw: redrawAvatar,
    onPicked: ([jpeg]) => client.setAvatar(jpeg),
  });
  const remove = useAction(() => client.setAvatar(undefined));
  const removal: MenuChoice = {
    label: t('media.removePhoto'),
    icon: 'trash',
    destructive: true,
    onPress: remove.run,
  };
  const choices = avatarId ? [...picking.choices, removal] : picking.choices;
  const busy = picking.busy || remove.busy;
  return (
    <Tappable
      aria-label={t('media.changeProfilePhoto')}
      aria-busy={busy}
      disabled={busy}
      onPress={() => showMenu({ title: t('media.profilePhoto'), choices })}
      style={styles.button}
    >
      <Avatar id={id} avatarId={avatarId} size="huge" />
      <View style={styles.badge}>
        {busy ? <Spinner tone="ink" /> : <Icon name="camera" size={18} tone="ink" />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', padding: space.s, borderRadius: radius.m },
  badge: {
    position: 'absolute',
    end: 0,
    bottom: 0,
    width: space.xxl,
    height: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.m,
    backgroundColor: fills.accent,
  },
});
