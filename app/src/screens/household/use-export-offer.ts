import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/status';
import {useSync} from '../../context/sync.context';
import {useToast} from '../../context/toast.context';
import {useErrorText} from '../../hooks/use-error-text';
import {useShowBook} from '../../hooks/use-show-book';
import {useAppNavigation} from '../../navigations/stack';

/** Leaves a sheet for Export, with the household's book open. */
export function useExportOffer(onClose: () => void): Action {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {householdBook} = useSync();
  const toast = useToast();
  const errorText = useErrorText();
  const show = useShowBook();
  return {
    label: t('household.export'),
    onPress: () =>
      householdBook &&
      show.mutate(householdBook, {
        onSuccess: () => navigation.navigate('Export'),
        onError: error => toast({status: 'danger', message: errorText(error)}),
        onSettled: onClose,
      }),
  };
}
