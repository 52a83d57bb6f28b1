import {
  isMismatch,
  totalChoices,
  type TotalChoice,
} from '@tsumoreshi/core/editing/printed-total';
import {linesYen} from '@tsumoreshi/core/editing/lines';
import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../../components/dialog';
import type {Action} from '../../../components/status';
import type {Draft} from '../../../models/draft';

interface Props {
  draft: Draft;
  onAnswer: (choice: TotalChoice) => void;
  onClose: () => void;
}

/** The one question that Register asks, since a wrong total is never pointed out again. */
export function TotalQuestionModal({draft, onAnswer, onClose}: Props) {
  const {t} = useTranslation();
  const [main, ...others] = totalChoices(draft).map((choice): Action => ({
    label: t('entry.total.registerAt', {yen: formatYen(choice.yen)}),
    onPress: () => onAnswer(choice),
  }));
  const message = isMismatch(draft)
    ? t('entry.total.mismatchNote', {
        printed: formatYen(draft.printedTotalYen ?? 0),
        lines: formatYen(linesYen(draft.lines)),
      })
    : t('entry.total.doubtedNote');
  return (
    main && (
      <Dialog
        icon="receipt-outline"
        title={t('entry.total.question')}
        message={message}
        confirm={main}
        alternatives={others}
        cancelLabel={t('entry.total.checkAgain')}
        onClose={onClose}
      />
    )
  );
}
