import { Refusal } from '@waxwing/shared/errors';
import type { TFunction } from 'i18next';

/** A refusal is worded by its code, and may use its details. Nothing else is fit to show. */
export const describeError = (t: TFunction, error: unknown): string =>
  error instanceof Refusal
    ? t(`errors.${error.code}`, { replace: error.details })
    : t('common.unexpectedError');
