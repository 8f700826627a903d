import { z } from 'zod';

export const port = z.coerce.number().int().min(0).max(65_535);

export const operationSettings = {
  /** A port of its own, so that the proxy cannot publish the metrics by mistake. */
  METRICS_PORT: port.optional(),
  /** Longer spreads the reconnections more thinly; it must end before the supervisor's patience. */
  DRAIN_SECONDS: z.coerce.number().nonnegative().default(8),
};
