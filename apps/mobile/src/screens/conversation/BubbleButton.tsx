import { noop } from 'es-toolkit';
import { use } from 'react';
import { Tappable, type TappableProps } from '../../components/Tappable';
import { SpokenActionsContext } from './spoken-actions';

/** Just short of the hold that opens a message's menu. */
const LONGEST_TAP_MS = 340;

/** A control inside a bubble. Holding it opens the message's menu, and is not also a tap. */
export function BubbleButton(props: TappableProps) {
  const spoken = use(SpokenActionsContext);
  return <Tappable delayLongPress={LONGEST_TAP_MS} onLongPress={noop} {...spoken} {...props} />;
}
