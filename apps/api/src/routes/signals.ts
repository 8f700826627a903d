import { sendSignal } from '@waxwing/shared/messages/signals';
import type { Context } from '../context';
import { passSignal } from '../contacts/signals';
import type { SocketRequests } from '../ws/requests';

export function serveSignals(requests: SocketRequests, context: Context) {
  requests.handle(sendSignal, (input, caller) => passSignal(context, caller, input));
}
