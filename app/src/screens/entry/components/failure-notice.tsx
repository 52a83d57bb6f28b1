import type {ErrorBody} from '@tsumoreshi/core/api/errors';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/notice';
import {useErrorText} from '../../../hooks/use-error-text';

/** Why the server refused a change, and what sending it again will do where that is not plain. */
export function FailureNotice({failure}: {failure: ErrorBody | undefined}) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  if (!failure) {
    return null;
  }
  const sentences = [
    errorText(failure),
    failure.code.startsWith('photo_') && t('entry.detail.resendWithoutPhoto'),
  ];
  return (
    <Notice status="danger" message={sentences.filter(Boolean).join('\n')} />
  );
}
