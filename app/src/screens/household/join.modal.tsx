import {useMutation} from '@tanstack/react-query';
import {
  displayNameSchema,
  invitationCodeSchema,
} from '@tsumoreshi/core/api/households';
import {useTranslation} from 'react-i18next';
import {CentredMessage} from '../../components/centred-message';
import {Sheet} from '../../components/sheet';
import {FormField} from '../../components/text-field';
import {useSync} from '../../context/sync.context';
import {useSchemaForm} from '../../hooks/use-schema-form';
import {NameField} from './components/name-field';
import {WhatOthersSee} from './components/what-others-see';

/** Asks for the code, then shows whose household it is and asks for a name. */
export function JoinModal({onClose}: {onClose: () => void}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'household.join'});
  const {api, householdActions} = useSync();
  const codeForm = useSchemaForm(invitationCodeSchema, {code: ''});
  const nameForm = useSchemaForm(displayNameSchema, {name: ''});
  const preview = useMutation({
    mutationFn: async (code: string) => ({
      ...(await api.previewInvitation(code)),
      code,
    }),
  });
  const join = useMutation({
    mutationFn: householdActions.join,
    onSuccess: onClose,
  });
  const invited = preview.data;
  const submit = invited
    ? nameForm.handleSubmit(({name}) => join.mutate({code: invited.code, name}))
    : codeForm.handleSubmit(({code}) => preview.mutate(code));
  const {error, isPending} = invited ? join : preview;

  return (
    <Sheet
      icon="key-outline"
      title={t('title')}
      error={error}
      unsaved={codeForm.formState.isDirty}
      confirm={{
        label: t(invited ? 'confirm' : 'next'),
        busy: isPending,
        onPress: submit,
      }}
      onClose={onClose}>
      {invited ? (
        <>
          <CentredMessage
            title={t('whose', {name: invited.founderName})}
            message={t('people', {count: invited.peopleCount})}
          />
          <WhatOthersSee />
          <NameField control={nameForm.control} />
        </>
      ) : (
        <FormField
          control={codeForm.control}
          name="code"
          label={t('code')}
          hint={t('codeHint')}
          placeholder="XXXX-XXXX-XXXX"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={() => submit()}
        />
      )}
    </Sheet>
  );
}
