import {zodResolver} from '@hookform/resolvers/zod';
import {problemOf} from '@tsumoreshi/core/api/problems';
import {groupDigits} from '@tsumoreshi/core/money';
import type {TFunction} from 'i18next';
import {useForm, type DefaultValues, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {LIMIT_FIGURES} from '../locales/limit-figures';

/** For `setValue`, so that the value counts as the member's own change. */
export const AS_TYPED = {shouldDirty: true};

/** What a schema found wrong, in the member's language. */
export function issueText(
  issue: z.core.$ZodRawIssue | z.core.$ZodIssue,
  t: TFunction,
): string {
  if (issue.code === 'too_big') {
    const limit = groupDigits(Number(issue.maximum));
    if (issue.origin === 'array') {
      return t('errors.fields.tooMany', {limit});
    }
    return t(
      issue.origin === 'string'
        ? 'errors.fields.tooLong'
        : 'errors.fields.tooLarge',
      {limit},
    );
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'string'
      ? t('errors.fields.required')
      : t('errors.fields.tooSmall', {
          limit: groupDigits(Number(issue.minimum)),
        });
  }
  const problem = problemOf(issue);
  return problem
    ? t(`errors.problems.${problem}`, LIMIT_FIGURES)
    : t('errors.fields.invalid');
}

/** A form that is checked by the same schemas as the server. It checks on submit, and after that as the member types. */
export function useSchemaForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: DefaultValues<Values>,
) {
  const {t} = useTranslation();
  return useForm<Values, unknown, Parsed>({
    defaultValues,
    resolver: zodResolver(schema, {error: issue => issueText(issue, t)}),
  });
}
