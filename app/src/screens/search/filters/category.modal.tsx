import {useState} from 'react';
import {CategoryChips} from '../../../components/category-picker';
import {KindSegments} from '../../../components/kind-segments';
import {Sheet} from '../../../components/sheet';
import {useBook} from '../../../context/book.context';
import type {FilterModalProps} from './filter';

export function CategoryFilterModal({
  title,
  filters,
  onApply,
  onClose,
}: FilterModalProps) {
  const {categoryOf} = useBook();
  const chosenId = filters.categoryId ?? null;
  const [kind, setKind] = useState(categoryOf(chosenId, 'expense').kind);
  return (
    <Sheet icon="pricetags-outline" title={title} onClose={onClose}>
      <KindSegments value={kind} onChange={setKind} />
      <CategoryChips
        kind={kind}
        value={chosenId}
        onChange={categoryId => onApply({categoryId})}
      />
    </Sheet>
  );
}
