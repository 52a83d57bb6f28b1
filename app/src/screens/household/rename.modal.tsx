import {useMutation} from '@tanstack/react-query';
import {displayNameSchema, type Person} from '@tsumoreshi/core/api/households';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../components/sheet';
import {useSync} from '../../context/sync.context';
import {useSchemaForm} from '../../hooks/use-schema-form';
import {NameField} from './components/name-field';

export function RenameModal({
  person,
  onClose,
}: {
  person: Person;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const {control, formState, handleSubmit} = useSchemaForm(displayNameSchema, {
    name: person.name,
  });
  const rename = useMutation({
    mutationFn: useSync().householdActions.rename,
    onSuccess: onClose,
  });
  return (
    <Sheet
      icon="person-outline"
      title={t('household.name.change')}
      error={rename.error}
      unsaved={formState.isDirty}
      confirm={{
        label: t('common.save'),
        busy: rename.isPending,
        onPress: handleSubmit(({name}) => rename.mutate(name)),
      }}
      onClose={onClose}>
      <NameField control={control} />
    </Sheet>
  );
}
