import type { Mention } from '@waxwing/client/conversations/words';
import type { ConversationRef } from '@waxwing/client/messaging/channel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Avatar } from '../../../brand/Avatar';
import { ListRow } from '../../../components/ListRow';
import { PersonName } from '../../../components/PersonName';
import { useMentionable } from '../../../queries/mentions';
import { size, space } from '../../../theme/tokens';
import { useVisit } from '../visit';
import { mentionInProgress } from './mention-in-progress';

interface MentionPickerProps {
  chat: ConversationRef;
  cursor: number;
  onPicked: () => void;
}

/** Offers members while an @name is being typed. */
export function MentionPicker({ chat, cursor, onPicked }: MentionPickerProps) {
  const { text, mentions = [] } = useVisit(({ edit, draft }) => edit ?? draft);
  const write = useVisit((visit) => visit.write);
  // The cursor is reported a moment after the text, which would look like a name begun again.
  const [finished, setFinished] = useState<string>();
  const begun = text === finished ? undefined : mentionInProgress(text, cursor);
  if (!begun) return null;
  const pick = (mention: Mention) => {
    setFinished(begun.finish(mention));
    write({ text: begun.finish(mention), mentions: [...mentions, mention] });
    onPicked();
  };
  return <Candidates groupId={chat.id} typed={begun.typed} onPick={pick} />;
}

interface CandidatesProps {
  groupId: string;
  typed: string;
  onPick: (mention: Mention) => void;
}

function Candidates({ groupId, typed, onPick }: CandidatesProps) {
  const { t } = useTranslation();
  const { candidates, askServer } = useMentionable(groupId, typed);
  if (candidates.length === 0 && !askServer) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {candidates.map(({ seatId, ...person }) => (
        <ListRow
          key={seatId}
          leading={<Avatar id={seatId} avatarId={person.avatarId} size="small" />}
          title={<PersonName person={person} />}
          onPress={() => onPick({ seatId, name: person.nickname })}
        />
      ))}
      {askServer && (
        <ListRow icon="search" title={t('conversation.searchMembers')} onPress={askServer} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Half a row shows that there are more, and the rest of a small screen is left to the keyboard.
  list: {
    maxHeight: 2.5 * size.row,
    marginHorizontal: -space.s,
    marginTop: -space.m,
    marginBottom: space.xs,
  },
});
