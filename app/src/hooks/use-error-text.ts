import {
  ERROR_STATUS,
  errorSchema,
  type ErrorCode,
} from '@tsumoreshi/core/api/errors';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {LIMIT_FIGURES} from '../locales/limit-figures';
import {Offline, Refusal, Unreachable} from '../middleware/backend-errors';
import {LocalFault} from '../utils/local-fault';

// A rule of the book that refuses on the phone has no more than these.
const refusalSchema = errorSchema.pick({code: true, reason: true});

const isKnown = (code: string): code is ErrorCode => code in ERROR_STATUS;

/** Puts into words anything that was thrown, or the stored `failure` of a change. */
export function useErrorText(): (error: unknown) => string {
  const {t} = useTranslation();
  return useCallback(
    error => {
      if (error instanceof LocalFault) {
        return t(`errors.codes.${error.code}`, LIMIT_FIGURES);
      }
      if (error instanceof Offline) {
        return t('errors.offline');
      }
      const body =
        error instanceof Refusal
          ? error.body
          : refusalSchema.safeParse(error).data;
      if (!body) {
        return t(
          error instanceof Unreachable
            ? 'errors.unreachable'
            : 'errors.unexpected',
        );
      }
      const {code, reason} = body;
      return isKnown(code)
        ? t(`errors.codes.${code}`, {...LIMIT_FIGURES, reason})
        : reason;
    },
    [t],
  );
}
