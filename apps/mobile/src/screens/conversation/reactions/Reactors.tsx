import type { Reaction } from '@waxwing/client/conversations/reactions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Loaded } from '../../../components/Loaded';
import { PersonName } from '../../../components/PersonName';
import { Text } from '../../../components/Text';
import { useReactions } from '../../../queries/conversations';
import { useSpeakerBadge, useSpeakerName } from '../../../queries/names';
import type { MessageProps } from '../bodies/message-type';
import { useReact } from './use-react';

const PAGE_SIZE = 30;

/** Who reacted to a message, and how. */
export function Reactors(props: MessageProps) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const mine = props.message.reactions?.mine;
  return (
    <Loaded query={useReactions(props.message)}>
      {(all) => {
        const others = all.filter(({ by }) => !by.mine);
        return (
          <>
            {mine !== undefined && <Reactor {...props} by={{ mine: true }} emoji={mine} />}
            {others.slice(0, limit).map(({ by, emoji }) => (
              <Reactor key={by.senderId} {...props} by={by} emoji={emoji} />
            ))}
            {others.length > limit && (
              <ListRow
                icon="down"
                title={t('conversation.reactions.showMore')}
                onPress={() => setLimit(2 * limit)}
              />
            )}
          </>
        );
      }}
    </Loaded>
  );
}

function Reactor({ by, emoji = '', ...props }: MessageProps & Pick<Reaction, 'by' | 'emoji'>) {
  const { t } = useTranslation();
  const react = useReact(props);
  return (
    <ListRow
      leading={<Text variant="title">{emoji}</Text>}
      title={
        <PersonName
          person={{ ...useSpeakerBadge(props.chat, by), nickname: useSpeakerName(props.chat, by) }}
        />
      }
      {...(by.mine && {
        subtitle: t('conversation.reactions.tapToRemove'),
        onPress: () => react(emoji),
      })}
    />
  );
}
