import {useTranslation} from 'react-i18next';
import {Dialog} from '../../../components/dialog';
import {useSync} from '../../../context/sync.context';

interface Props {
  entryId: string;
  onClose: () => void;
  onDiscarded?: () => void;
}

export function DiscardDraftModal({entryId, onClose, onDiscarded}: Props) {
  const {t} = useTranslation();
  const {drafts} = useSync();

  function discard() {
    onClose();
    void drafts.discard(entryId);
    onDiscarded?.();
  }

  return (
    <Dialog
      icon="trash-outline"
      title={t('entry.draft.discardTitle')}
      message={t('entry.draft.discardNote')}
      confirm={{
        label: t('common.discard.confirm'),
        danger: true,
        onPress: discard,
      }}
      onClose={onClose}
    />
  );
}
