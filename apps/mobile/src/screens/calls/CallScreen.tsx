import type { Call } from '@waxwing/client/calls/call';
import { Screen } from '../../components/Screen';
import { useLeaveWhen } from '../../hooks/use-leave-when';
import { useCall } from '../../queries/calls';
import { ThemeContext } from '../../theme/theme';
import { themes } from '../../theme/tokens';
import { EndedCall } from './EndedCall';
import { IncomingCall } from './IncomingCall';
import { OngoingCall } from './OngoingCall';

/** Going back leaves the call running. It is dark in any theme, so that faces stand out. */
export function CallScreen() {
  const call = useCall((current) => current);
  useLeaveWhen(!call);

  return (
    <ThemeContext value={themes.dark}>
      <Screen stage={call?.phase.status === 'incoming'} scroll={false}>
        {call && <CallBody key={call.id} call={call} />}
      </Screen>
    </ThemeContext>
  );
}

function CallBody({ call }: { call: Call }) {
  switch (call.phase.status) {
    case 'incoming':
      return <IncomingCall call={call} />;
    case 'ended':
      return <EndedCall call={call} reason={call.phase.reason} />;
    default:
      return <OngoingCall call={call} />;
  }
}
