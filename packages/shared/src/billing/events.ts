import { defineNotice } from '../contracts';
import { nothing } from '../fields';

/** To the subscriber's devices. One that misses it asks when it next connects. */
export const subscriptionChanged = defineNotice('subscription.changed', nothing);
