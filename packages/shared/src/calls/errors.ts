import { MAX_CALL_SIZE } from './limits';

export const callErrors = {
  CALL_FULL: [409, `A call holds at most ${MAX_CALL_SIZE} people.`],
  CALL_OVER: [410, 'The call has ended.'],
  IN_CALL_ELSEWHERE: [409, 'Another device of this account is in the call.'],
  ALREADY_IN_CALL: [409, 'This device is in another call.'],
  CAPTURE_FAILED: [409, 'The microphone or the camera cannot be opened.'],
} as const;
