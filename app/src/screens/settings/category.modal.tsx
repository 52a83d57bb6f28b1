import {categorySchema} from '@tsumoreshi/core/api/categories';
import type {Kind} from '@tsumoreshi/core/api/fields';
import {isUncategorised, namesakeOf} from '@tsumoreshi/core/book/categories';
import {foldText} from '@tsumoreshi/core/text';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {GroupRow, RowGroup} from '../../components/row-group';
import {Sheet} from '../../components/sheet';
import {SwitchRow} from '../../components/switch-row';
import {FormField} from '../../components/text-field';
import {useBook, type ShownCategory} from '../../context/book.context';
import {useAddCategory, useChangeCategory} from '../../hooks/use-categories';
import {useSchemaForm} from '../../hooks/use-schema-form';
import {IconChoices} from './components/icon-choices';
import {DeleteCategoryModal} from './delete-category.modal';

const schema = categorySchema.pick({name: true, icon: true, hidden: true});

interface Props {
  kind: Kind;
  /** Left out for a new one. */
  category?: ShownCategory;
  onClose: () => void;
}

export function CategoryModal({kind, category, onClose}: Props) {
  const {t} = useTranslation();
  const {categories} = useBook();
  // Fixed now, so that a double tap adds it once.
  const [id] = useState(() => category?.id ?? uuid());
  const [deleting, setDeleting] = useState(false);
  const {control, formState, handleSubmit, setError} = useSchemaForm(schema, {
    name: category?.label ?? '',
    icon: category?.icon ?? 'pricetag',
    hidden: category?.hidden ?? false,
  });
  const iconField = useController({control, name: 'icon'}).field;
  const hiddenField = useController({control, name: 'hidden'}).field;
  const add = useAddCategory();
  const change = useChangeCategory();
  const {error, isPending} = category ? change : add;
  const fixed = category && isUncategorised(category);

  function refuseName(name: string, {label, hidden}: ShownCategory) {
    const why =
      foldText(label) === foldText(name) ? 'taken' : 'takenInOtherLanguage';
    const message = [
      t(`settings.categories.${why}`, {category: label}),
      ...(hidden ? [t('settings.categories.takenByHidden')] : []),
    ].join('\n');
    setError('name', {message}, {shouldFocus: true});
  }

  const save = handleSubmit(({name, icon, hidden}) => {
    // A name that is left as it was goes on following the app's language.
    const isNamed = name !== category?.label;
    const namesake = isNamed && namesakeOf(categories, {id, kind, name});
    if (namesake) {
      refuseName(name, namesake);
    } else if (category) {
      change.mutate(
        {opened: category, icon, hidden, ...(isNamed && {name})},
        {onSuccess: onClose},
      );
    } else {
      add.mutate({id, kind, name, icon}, {onSuccess: onClose});
    }
  });

  return (
    <Sheet
      icon="pricetags-outline"
      title={t(
        category ? 'settings.categories.edit' : 'settings.categories.new',
      )}
      error={error}
      unsaved={formState.isDirty}
      confirm={{label: t('common.save'), busy: isPending, onPress: save}}
      onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label={t('settings.categories.name')}
        hint={fixed ? t('errors.codes.category_protected') : undefined}
      />
      {category && !fixed && (
        <RowGroup>
          <SwitchRow
            icon="eye-off-outline"
            title={t('settings.categories.hide')}
            note={t('settings.categories.hideNote')}
            on={hiddenField.value}
            onChange={hiddenField.onChange}
          />
          <GroupRow
            icon="trash-outline"
            tone="danger"
            title={t('settings.categories.delete')}
            onPress={() => setDeleting(true)}
          />
        </RowGroup>
      )}
      <IconChoices value={iconField.value} onChange={iconField.onChange} />
      {deleting && category && (
        <DeleteCategoryModal
          category={category}
          onDeleted={onClose}
          onClose={() => setDeleting(false)}
        />
      )}
    </Sheet>
  );
}
