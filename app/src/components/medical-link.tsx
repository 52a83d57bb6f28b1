import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../navigations/stack';
import {GroupRow} from './row-group';

/** A row for a `RowGroup`. With no year it opens the present one. */
export function MedicalLink({year}: {year?: number}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <GroupRow
      icon="medkit-outline"
      tone="success"
      title={t('medical.title')}
      note={t('medical.note')}
      onPress={() => navigation.navigate('MedicalCosts', {year})}
    />
  );
}
