import {yearOf} from '@tsumoreshi/core/dates';
import {healthCategoryOf} from '@tsumoreshi/core/medical/costs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/empty-state';
import {Screen} from '../../components/screen';
import {YearStepper} from '../../components/year-stepper';
import {useBook} from '../../context/book.context';
import {useToday} from '../../hooks/use-today';
import type {ScreenProps} from '../../models/routes';
import {MedicalYear} from './components/medical-year';

export function MedicalCostsScreen({route}: ScreenProps<'MedicalCosts'>) {
  const {t} = useTranslation();
  const today = useToday();
  const [year, setYear] = useState(route.params.year ?? yearOf(today));
  const health = healthCategoryOf(useBook().categories);

  return (
    <Screen back title={t('medical.title')} scrolls={false}>
      <View className="border-b border-rule bg-card px-4 py-2">
        <YearStepper year={year} monthStartDay={1} onShow={setYear} />
      </View>
      {health ? (
        <MedicalYear key={year} year={year} health={health} />
      ) : (
        <EmptyState icon="medkit-outline" message={t('medical.noCategory')} />
      )}
    </Screen>
  );
}
