import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/dialog';
import {ErrorNotice} from '../../components/notice';
import {useBook, type ShownCategory} from '../../context/book.context';
import {useDeleteCategory} from '../../hooks/use-categories';

interface Props {
  category: ShownCategory;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteCategoryModal({category, onDeleted, onClose}: Props) {
  const {t} = useTranslation();
  const uncategorised = useBook().categoryOf(null, category.kind);
  const deletion = useDeleteCategory();
  return (
    <Dialog
      icon="trash-outline"
      title={t('settings.categories.deleteTitle', {name: category.label})}
      message={t('settings.categories.deleteMessage', {
        name: uncategorised.label,
      })}
      confirm={{
        label: t('common.delete'),
        danger: true,
        busy: deletion.isPending,
        onPress: () => deletion.mutate(category.id, {onSuccess: onDeleted}),
      }}
      onClose={onClose}>
      <ErrorNotice error={deletion.error} />
    </Dialog>
  );
}
