import type {Import} from '@tsumoreshi/core/api/imports';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/app-text';
import {Dialog} from '../../components/dialog';
import {ErrorNotice} from '../../components/notice';
import {useToast} from '../../context/toast.context';
import {useUndoImport} from '../../hooks/use-imports';

interface Props {
  target: Pick<Import, 'id' | 'fileName'>;
  onUndone?: () => void;
  onClose: () => void;
}

export function UndoImportModal({target, onUndone, onClose}: Props) {
  const {t} = useTranslation();
  const toast = useToast();
  const undo = useUndoImport();

  function onSuccess() {
    toast({message: t('transfer.import.undo.done')});
    onClose();
    onUndone?.();
  }

  return (
    <Dialog
      icon="arrow-undo-outline"
      title={t('transfer.import.undo.title')}
      message={t('transfer.import.undo.message')}
      confirm={{
        label: t('transfer.import.undo.action'),
        danger: true,
        busy: undo.isPending,
        onPress: () => undo.mutate(target.id, {onSuccess}),
      }}
      onClose={onClose}>
      <AppText
        variant="action"
        className="rounded-card bg-raised p-3 text-center">
        {target.fileName}
      </AppText>
      <ErrorNotice error={undo.error} />
    </Dialog>
  );
}
