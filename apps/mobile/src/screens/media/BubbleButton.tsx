import { noop } from 'es-toolkit';
import { Tappable, type TappableProps } from '../../components/Tappable';

/** Just short of the hold that opens a message's menu. */
const LONGEST_TAP_MS = 340;

/** A control inside a bubble. Holding it opens the message's menu, and is not also a tap. */
export function BubbleButton(props: TappableProps) {
  return <Tappable delayLongPress={LONGEST_TAP_MS} onLongPress={noop} {...props} />;
}
