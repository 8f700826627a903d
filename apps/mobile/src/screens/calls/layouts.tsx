import type { Call, Participant } from '@waxwing/client/calls/call';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../brand/Avatar';
import { useAccount } from '../../hooks/services';
import { useChatName, useSeatProfile } from '../../queries/names';
import { space } from '../../theme/tokens';
import { ChatAvatar } from '../conversation/ChatAvatar';
import { Ripples } from './Ripples';
import { Tile } from './Tile';

type AvatarSize = 'medium' | 'large';

/** Whom I call fills the stage, with my own picture in a corner. */
export function Duet({ call }: { call: Call }) {
  const [other] = call.others;
  const avatar = <ChatAvatar chat={call.chat} size="huge" />;
  return (
    <>
      <Tile
        name={useChatName(call.chat)}
        unnamed
        picture={other?.picture}
        muted={other && !other.microphone}
      >
        {other ? avatar : <Ripples>{avatar}</Ripples>}
      </Tile>
      {call.camera && call.picture ? (
        <View style={styles.inset}>
          <OwnTile call={call} size="medium" inset />
        </View>
      ) : null}
    </>
  );
}

function columnsFor(tiles: number) {
  if (tiles <= 2) return 1;
  return tiles <= 6 ? 2 : 3;
}

/** One wrapping row, so that nobody's video is mounted anew when someone comes or goes. */
export function Grid({ call }: { call: Call }) {
  const tiles = call.others.length + 1;
  const columns = columnsFor(tiles);
  const size = tiles > 4 ? 'medium' : 'large';
  const share = {
    width: `${Math.floor(100 / columns)}%`,
    height: `${100 / Math.ceil(tiles / columns)}%`,
  } as const;
  return (
    <View style={styles.grid}>
      {call.others.map((other) => (
        <View key={other.member} style={[styles.cell, share]}>
          <MemberTile call={call} other={other} size={size} />
        </View>
      ))}
      <View style={[styles.cell, share]}>
        <OwnTile call={call} size={size} />
      </View>
    </View>
  );
}

function hindranceOf({ blocked, connected }: Participant) {
  if (blocked) return 'blocked';
  return connected ? undefined : 'connecting';
}

function MemberTile({ call, other, size }: { call: Call; other: Participant; size: AvatarSize }) {
  const profile = useSeatProfile(call.chat.id, other.member);
  return (
    <Tile
      name={profile?.nickname ?? ''}
      picture={other.picture}
      muted={!other.microphone && !other.blocked}
      speaking={call.speaking === other.member}
      hindrance={hindranceOf(other)}
    >
      <Avatar id={other.member} avatarId={profile?.avatarId} size={size} />
    </Tile>
  );
}

function OwnTile({ call, size, inset }: { call: Call; size: AvatarSize; inset?: boolean }) {
  const { t } = useTranslation();
  const { id, avatarId } = useAccount();
  return (
    <Tile
      name={t('common.you')}
      picture={call.camera && call.picture}
      mirrored={call.camera === 'front'}
      muted={!call.microphone}
      inset={inset}
    >
      <Avatar id={id} avatarId={avatarId} size={size} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  inset: { position: 'absolute', end: space.m, bottom: space.m, width: '28%', aspectRatio: 3 / 4 },
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs / 2 },
  cell: { flexGrow: 1, padding: space.xs / 2 },
});
