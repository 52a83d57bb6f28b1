import {givenBack, takenOver} from '@tsumoreshi/core/editing/take-over';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import {useBook} from '../../../context/book.context';
import type {BookEntry} from '../../../models/book-entry';
import type {DraftChange} from '../../../models/draft';
import {TwinNotice} from '../../entry/components/twin-notice';
import {hasPhoto} from '../../entry/photo/photo-thumbnail';

interface Props {
  twins: readonly BookEntry[];
  replaced: BookEntry | undefined;
  onChange: (change: DraftChange) => void;
}

/** Warns of the same purchase in the book, and offers to replace it if it was not scanned itself. */
export function TwinChoice({twins, replaced, onChange}: Props) {
  const {t} = useTranslation();
  const {categoryOf} = useBook();
  const replaceable = twins.find(entry => !hasPhoto(entry));
  const twin = replaceable ?? twins[0];

  const replace = (entry: BookEntry) =>
    onChange(draft => takenOver(draft, entry, categoryOf(null, 'expense').id));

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
          onPress={() => onChange(givenBack)}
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
