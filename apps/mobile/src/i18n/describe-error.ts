import { Refusal, type ErrorCode } from '@waxwing/shared/errors';
import type { TFunction } from 'i18next';
import { ERROR_LIMITS } from './error-limits';

export const describeCode = (t: TFunction, code: ErrorCode): string =>
  t(`errors.${code}`, { limit: ERROR_LIMITS[code] });

/** A refusal is worded by its code. No other error's message is fit to show. */
export const describeError = (t: TFunction, error: unknown): string =>
  error instanceof Refusal ? describeCode(t, error.code) : t('common.unexpectedError');
