import {useMutation} from '@tanstack/react-query';
import {displayNameSchema} from '@tsumoreshi/core/api/households';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {Field} from '../../components/field';
import {Notice} from '../../components/notice';
import {OptionList} from '../../components/option-list';
import {Sheet} from '../../components/sheet';
import {useSync} from '../../context/sync.context';
import {useSchemaForm} from '../../hooks/use-schema-form';
import {useUnsent} from '../../hooks/use-unsent';
import {NameField} from './components/name-field';
import {WhatOthersSee} from './components/what-others-see';

export function StartModal({onClose}: {onClose: () => void}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'household.start'});
  // Fixed now, so that trying again after a lost reply starts it once.
  const [operationId] = useState(() => uuid());
  const [withContents, setWithContents] = useState(false);
  const {control, formState, handleSubmit} = useSchemaForm(displayNameSchema, {
    name: '',
  });
  const {count} = useUnsent();
  const start = useMutation({
    mutationFn: useSync().householdActions.start,
    onSuccess: onClose,
  });
  const submit = handleSubmit(({name}) =>
    start.mutate({name, operationId, withContents}),
  );

  return (
    <Sheet
      icon="people-outline"
      title={t('title')}
      error={start.error}
      unsaved={formState.isDirty}
      confirm={{label: t('confirm'), busy: start.isPending, onPress: submit}}
      onClose={onClose}>
      <Field label={t('way')}>
        <OptionList
          label={t('way')}
          options={[
            {value: false, label: t('empty'), note: t('emptyNote')},
            {value: true, label: t('moving'), note: t('movingNote')},
          ]}
          value={withContents}
          onChange={setWithContents}
        />
      </Field>
      <WhatOthersSee withContents={withContents} />
      {withContents && count > 0 && (
        <Notice status="warning" message={t('unsent', {count})} />
      )}
      <NameField control={control} />
    </Sheet>
  );
}
