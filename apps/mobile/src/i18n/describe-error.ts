import { Refusal, type ErrorCode } from '@waxwing/shared/errors';
import type { TFunction } from 'i18next';

export const describeCode = (t: TFunction, code: ErrorCode): string => t(`errors.${code}`);

/** A refusal is worded by its code. No other error's message is fit to show. */
export const describeError = (t: TFunction, error: unknown): string =>
  error instanceof Refusal ? describeCode(t, error.code) : t('common.unexpectedError');
