import type {Kind} from '@tsumoreshi/core/api/fields';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useBook} from '../context/book.context';
import {categoryIcon, CategoryTile} from './category-tile';
import {Chip, ChipGroup} from './chip';
import {ChoiceField} from './field';
import {Sheet} from './sheet';

interface Props {
  kind: Kind;
  value: string | null;
  onChange: (categoryId: string) => void;
}

/** The member's categories in their own order. A hidden one shows only while it is the one chosen. */
export const useOfferedCategories = (kind: Kind, chosenId: string | null) =>
  useBook().categories.filter(
    category =>
      category.kind === kind && (!category.hidden || category.id === chosenId),
  );

export function CategoryChips({kind, value, onChange}: Props) {
  const {t} = useTranslation();
  const offered = useOfferedCategories(kind, value);
  return (
    <ChipGroup label={t('common.category')}>
      {offered.map(({id, label, icon, hex}) => (
        <Chip
          key={id}
          label={label}
          icon={categoryIcon(icon)}
          hex={hex}
          selected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipGroup>
  );
}

/** One row that opens the chips in a sheet, for forms with no room for them. */
export function CategoryField({kind, value, onChange}: Props) {
  const {t} = useTranslation();
  const category = useBook().categoryOf(value, kind);
  const [picking, setPicking] = useState(false);
  return (
    <>
      <ChoiceField
        label={t('common.category')}
        value={category.label}
        leading={<CategoryTile category={category} size={32} />}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Sheet
          icon="pricetags-outline"
          title={t('common.category')}
          onClose={() => setPicking(false)}>
          <CategoryChips
            kind={kind}
            value={category.id}
            onChange={id => {
              setPicking(false);
              onChange(id);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
