import {
  ERROR_STATUS,
  errorSchema,
  type ErrorCode,
} from '@tsumoreshi/core/api/errors';
import {LIMITS} from '@tsumoreshi/core/limits';
import {groupDigits} from '@tsumoreshi/core/money';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Refusal, Unreachable} from '../services/backend-errors';
import {LocalFault} from '../utils/local-fault';

const MEGABYTE = 1024 * 1024;

const FIGURES = {
  days: LIMITS.receiptAgeDays,
  categories: LIMITS.categories,
  recurring: LIMITS.recurringEntries,
  rows: groupDigits(LIMITS.importRows),
  bodyMegabytes: LIMITS.jsonBytes / MEGABYTE,
  photoMegabytes: LIMITS.photoBytes / MEGABYTE,
  megapixels: LIMITS.photoPixels / 1_000_000,
};

const isKnown = (code: string): code is ErrorCode => code in ERROR_STATUS;

/** Puts into words anything that was thrown, or the stored `failure` of an entry. */
export function useErrorText(): (error: unknown) => string {
  const {t} = useTranslation();
  return useCallback(
    error => {
      if (error instanceof LocalFault) {
        return t(`errors.codes.${error.code}`, FIGURES);
      }
      const body =
        error instanceof Refusal
          ? error.body
          : errorSchema.safeParse(error).data;
      if (!body) {
        return t(
          error instanceof Unreachable
            ? 'errors.unreachable'
            : 'errors.unexpected',
        );
      }
      const {code, reason} = body;
      return isKnown(code)
        ? t(`errors.codes.${code}`, {...FIGURES, reason})
        : reason;
    },
    [t],
  );
}
