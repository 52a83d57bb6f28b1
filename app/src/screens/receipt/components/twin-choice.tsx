import type {Day} from '@tsumoreshi/core/dates';
import {receiptContent} from '@tsumoreshi/core/editing/receipt-content';
import {printedReadings} from '@tsumoreshi/core/editing/printed-total';
import {takenOver} from '@tsumoreshi/core/editing/take-over';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import {useBook} from '../../../context/book.context';
import {useTwins} from '../../../hooks/use-twins';
import type {BookEntry} from '../../../models/book-entry';
import type {Draft, DraftChange} from '../../../models/draft';
import {TwinNotice} from '../../entry/components/twin-notice';
import {hasPhoto} from '../../entry/photo/photo-thumbnail';

interface Props {
  draft: Draft & {date: Day};
  replaced: BookEntry | undefined;
  onReplace: (entry: BookEntry | undefined) => void;
  onChange: (change: DraftChange) => void;
}

/** Warns of the same purchase in the book, and offers to replace it if it was not scanned itself. */
export function TwinChoice({draft, replaced, onReplace, onChange}: Props) {
  const {t} = useTranslation();
  const {categoryOf} = useBook();
  const content = receiptContent(draft, 'receipt');
  const twins = useTwins(draft.entryId, content, [
    content.totalYen,
    ...printedReadings(draft),
  ]);
  const replaceable = twins.find(entry => !hasPhoto(entry));
  const twin = replaceable ?? twins[0];

  function replace(entry: BookEntry) {
    onChange(current =>
      takenOver(current, entry, categoryOf(null, 'expense').id),
    );
    onReplace(entry);
  }

  if (replaced) {
    return (
      <TwinNotice replacing twin={replaced}>
        <AppText variant="note" className="px-1">
          {t('forms.twin.carried')}
        </AppText>
        <Button
          small
          variant="outline"
          label={t('forms.twin.keepBoth')}
          onPress={() => onReplace(undefined)}
        />
      </TwinNotice>
    );
  }
  return (
    twin && (
      <TwinNotice twin={twin}>
        {replaceable && (
          <Button
            small
            variant="outline"
            label={t('forms.twin.replace')}
            onPress={() => replace(replaceable)}
          />
        )}
      </TwinNotice>
    )
  );
}
