import type { Endpoint } from '@waxwing/shared/contracts';
import { isRefusal } from '@waxwing/shared/errors';
import type { OperatorSession } from '@waxwing/shared/support/operator-endpoints';
import type { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { call } from '../call';
import { queryClient } from '../query-client';

/** A token and not a cookie, so that no other site can make a request in an operator's name. */
export const useSession = create<{ session?: OperatorSession }>()(
  persist(() => ({}), { name: 'waxwing-operator', version: 1 }),
);

export function forgetSession() {
  useSession.setState({ session: undefined });
  queryClient.clear();
}

export async function callAsOperator<Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
) {
  try {
    return await call(endpoint, input, useSession.getState().session?.token);
  } catch (error) {
    if (isRefusal(error, 'UNAUTHORIZED')) forgetSession();
    throw error;
  }
}
