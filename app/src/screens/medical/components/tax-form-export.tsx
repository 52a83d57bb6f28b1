import {useMutation} from '@tanstack/react-query';
import {USUAL_THRESHOLD_YEN} from '@tsumoreshi/core/medical/summary';
import {taxFormCsv} from '@tsumoreshi/core/medical/tax-form';
import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import {ErrorNotice} from '../../../components/notice';
import {useServices} from '../../../context/services.context';
import {useToast} from '../../../context/toast.context';
import type {Cost} from '../use-medical-year';

export function TaxFormExport({year, costs}: {year: number; costs: Cost[]}) {
  const {t} = useTranslation();
  const {shareSheet} = useServices();
  const toast = useToast();
  const exporting = useMutation({
    mutationFn: () =>
      shareSheet.shareCsv(`tsumoreshi_medical_${year}.csv`, taxFormCsv(costs)),
    onSuccess: shared => shared && toast({message: t('medical.exported')}),
  });

  return (
    <View className="gap-3 px-4 pb-6 pt-2">
      <ErrorNotice error={exporting.error} />
      <Button
        icon="share-outline"
        label={t('medical.export')}
        busy={exporting.isPending}
        disabled={!costs.some(({qualifies}) => qualifies)}
        onPress={exporting.mutate}
      />
      <AppText variant="note" tone="muted">
        {t('medical.exportNote')}
      </AppText>
      <AppText variant="note" tone="muted">
        {t('medical.caveat', {threshold: formatYen(USUAL_THRESHOLD_YEN)})}
      </AppText>
    </View>
  );
}
