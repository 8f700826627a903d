import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import type { Row } from './rows';
import { useVisit, type Destination } from './visit';

interface Reach {
  rows: Row[];
  /** The time that the rows were read around, unless they start from the latest. */
  anchorAt: number | undefined;
  hasLatest: boolean;
  onOutOfReach: (sentAt: number | undefined) => void;
}

/** A message that has gone is stood in for by the one before it. */
function indexOf(rows: Row[], { id, sentAt = Infinity }: Destination, isAnchor: boolean) {
  const exact = rows.findIndex((row) => (id ? row.message.id === id : row.startsUnread > 0));
  if (exact >= 0 || !isAnchor) return exact;
  const before = rows.findIndex(({ message }) => message.sentAt <= sentAt);
  return before >= 0 ? before : rows.length - 1;
}

/** Scrolls a list to each new destination, or says that it lies outside these rows. */
export function useSeeking({ rows, anchorAt, hasLatest, onOutOfReach }: Reach) {
  const ref = useRef<FlatList<Row>>(null);
  const wasUnmeasured = useRef(false);
  const destination = useVisit((visit) => visit.destination);
  const [isLaidOut, setLaidOut] = useState(false);
  const [isPlaced, setPlaced] = useState(anchorAt === undefined);

  function scrollTo(index: number) {
    wasUnmeasured.current = false;
    // A message goes in the middle and the divider on top, which an inverted list calls its end.
    ref.current?.scrollToIndex({ index, viewPosition: destination.id ? 0.5 : 1, animated: false });
    return !(wasUnmeasured.current as boolean);
  }

  /** Says whether it is done, or must wait for rows to be measured. */
  const seek = useEffectEvent(() => {
    const isAnchor = destination.sentAt === anchorAt;
    if (destination.sentAt === undefined) {
      if (hasLatest) ref.current?.scrollToOffset({ offset: 0, animated: false });
      else onOutOfReach(undefined);
      return true;
    }
    const index = indexOf(rows, destination, isAnchor);
    const isThere = index >= 0 ? scrollTo(index) : isAnchor;
    if (isThere) setPlaced(true);
    else if (!isAnchor) onOutOfReach(destination.sentAt);
    return isThere || !isAnchor;
  });

  useEffect(() => {
    if (!isLaidOut) return;
    let frame = requestAnimationFrame(function attempt() {
      if (!seek()) frame = requestAnimationFrame(attempt);
    });
    return () => cancelAnimationFrame(frame);
  }, [destination, isLaidOut]);

  return {
    isPlaced,
    listProps: {
      ref,
      onLayout: () => setLaidOut(true),
      onScrollToIndexFailed: () => void (wasUnmeasured.current = true),
    },
  };
}
