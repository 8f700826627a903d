import * as api from '@waxwing/shared/calls/requests';
import { passCallSignal, renewRelayAccess, stayInCall } from '../calls/attending';
import { joinCall, placeCall } from '../calls/entering';
import { declineCall, leaveCall } from '../calls/leaving';
import { listGroupCalls, peekAtCall } from '../calls/looking';
import type { Context } from '../context';
import type { SocketRequests } from '../ws/requests';

export function serveCalls(requests: SocketRequests, context: Context) {
  requests.handle(api.placeCall, (input, caller) => placeCall(context, caller, input));
  requests.handle(api.joinCall, (input, caller) => joinCall(context, caller, input));
  requests.handle(api.declineCall, ({ callId }, caller) => declineCall(context, caller, callId));
  requests.handle(api.leaveCall, (input, caller) => leaveCall(context, caller, input));
  requests.handle(api.stayInCall, ({ callId }, caller) => stayInCall(context, caller, callId));
  requests.handle(api.peekAtCall, ({ callId }, caller) => peekAtCall(context, caller, callId));
  requests.handle(api.listGroupCalls, (_, caller) => listGroupCalls(context, caller));
  requests.handle(api.sendCallSignal, (input, caller) => passCallSignal(context, caller, input));
  requests.handle(api.renewRelayAccess, ({ callId }, caller) =>
    renewRelayAccess(context, caller, callId),
  );
}
