import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Call } from '@waxwing/client/calls/call';
import { useEffect } from 'react';
import { Screen } from '../../components/Screen';
import { useCall } from '../../queries/calls';
import { ThemeContext } from '../../theme/theme';
import { themes } from '../../theme/tokens';
import { EndedCall } from './EndedCall';
import { IncomingCall } from './IncomingCall';
import { OngoingCall } from './OngoingCall';

/** Going back leaves the call running. It is dark in any theme, so that faces stand out. */
export function CallScreen() {
  const navigation = useNavigation();
  const call = useCall((current) => current);
  const isSpent = useIsFocused() && !call;
  useEffect(() => {
    if (isSpent) navigation.goBack();
  }, [navigation, isSpent]);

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
