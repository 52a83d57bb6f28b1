import type {EntryContent} from '@tsumoreshi/core/api/entries';
import {linesYen} from '@tsumoreshi/core/editing/lines';
import {receiptFieldsOf} from '@tsumoreshi/core/editing/receipt-content';
import {useCallback, useState, type ReactNode} from 'react';
import {DiscardGuard} from '../../../components/discard-guard';
import {ErrorNotice} from '../../../components/notice';
import {Screen} from '../../../components/screen';
import type {BookEntry} from '../../../models/book-entry';
import {LinesTotal, TotalBar} from '../lines/total-bar';
import {
  hasPhoto,
  PhotoThumbnail,
  type PhotoOwner,
} from '../photo/photo-thumbnail';
import {ReceiptForm, type FieldsChange} from './receipt-form';
import {useReceiptCheck} from './use-receipt-check';
import type {Saving} from './use-saving';

interface Props {
  title: string;
  entry: BookEntry;
  photoOwner: PhotoOwner;
  saveLabel: string;
  saving: Saving;
  notice: ReactNode;
}

export function ReceiptEdit({
  title,
  entry,
  photoOwner,
  saveLabel,
  saving,
  notice,
}: Props) {
  const {date, failure, version} = entry;
  const [opened] = useState(() => receiptFieldsOf(entry));
  const [fields, setFields] = useState(opened);
  const onChange = useCallback(
    (change: FieldsChange) =>
      setFields(current => ({...current, ...change(current)})),
    [],
  );
  const wasNeverTaken = failure !== undefined && version === null;
  const isDateOpen = wasNeverTaken || failure?.code.startsWith('receipt_');
  const check = useReceiptCheck(fields, isDateOpen ? undefined : date);

  function saveAs(source: EntryContent['source']) {
    const content = check.contentAs(source);
    if (content) {
      saving.save(content);
    }
  }

  return (
    <Screen
      back
      title={title}
      scrolls={false}
      footer={
        <>
          <ErrorNotice error={saving.error} />
          <TotalBar
            action={{
              label: saveLabel,
              busy: saving.busy,
              onPress: () => saveAs('receipt'),
            }}>
            <LinesTotal yen={linesYen(fields.lines)} refund={fields.refund} />
          </TotalBar>
        </>
      }>
      <ReceiptForm
        fields={fields}
        check={check}
        photo={hasPhoto(photoOwner) && <PhotoThumbnail owner={photoOwner} />}
        notice={notice}
        onChange={onChange}
        onKeepAsManual={wasNeverTaken ? () => saveAs('manual') : undefined}
      />
      <DiscardGuard unsaved={fields !== opened && !saving.done} />
    </Screen>
  );
}
