import {mainCategoryId} from '@tsumoreshi/core/book/main-category';
import {formatYen} from '@tsumoreshi/core/money';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {EntryRow} from '../../../components/entry-row';
import {Icon} from '../../../components/icon';
import {STATUS_LOOKS} from '../../../components/status';
import {useBook} from '../../../context/book.context';
import {useAnnouncement} from '../../../hooks/use-announcement';
import {useDateText} from '../../../hooks/use-date-text';
import type {BookEntry} from '../../../models/book-entry';

type Props = PropsWithChildren<{
  twin: BookEntry;
  /** The member has chosen to replace it, so there is nothing left to warn of. */
  replacing?: boolean;
}>;

/** Shows the entry that a form's purchase may already be. */
export function TwinNotice({twin, replacing, children}: Props) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const {tint, tone} = STATUS_LOOKS[replacing ? 'info' : 'warning'];
  const message = t(replacing ? 'forms.twin.replacing' : 'forms.twin.warning');
  useAnnouncement(message);
  return (
    <View aria-live="polite" className={`gap-1.5 rounded-card p-2 ${tint}`}>
      <View className="flex-row items-center gap-2 px-1">
        <Icon
          name={replacing ? 'swap-horizontal' : 'copy-outline'}
          tone={tone}
          size={18}
        />
        <AppText variant="action" className="flex-1">
          {message}
        </AppText>
      </View>
      <View accessible className="rounded-lg bg-card">
        <EntryRow entry={twin} dateText={dateText.short(twin.date)} />
      </View>
      {children}
    </View>
  );
}

/** The same warning in two lines, for a form whose keys it must not cover. */
export function TwinStrip({twin}: Pick<Props, 'twin'>) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const {storeName, date, totalYen, memo} = twin;
  const category = useBook().categoryOf(mainCategoryId(twin), twin.kind);
  const message = t('forms.twin.warning');
  useAnnouncement(message);
  return (
    <View
      testID="twin"
      aria-live="polite"
      className="-my-1 flex-row items-center gap-2 rounded-card bg-amber/10 px-3 py-1">
      <Icon name="copy-outline" tone="warning" size={18} />
      <View className="flex-1">
        <AppText variant="action">{message}</AppText>
        <AppText variant="note">
          {[
            dateText.short(date),
            storeName ?? (memo || category.label),
            formatYen(totalYen),
          ].join(' · ')}
        </AppText>
      </View>
    </View>
  );
}
