import {
  USUAL_THRESHOLD_YEN,
  type MedicalSums,
} from '@tsumoreshi/core/medical/summary';
import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Card} from '../../../components/card';
import {FigureStrip} from '../../../components/figure-strip';
import {ProgressBar} from '../../../components/progress-bar';

export function TotalCard({netYen, paidYen, reimbursedYen}: MedicalSums) {
  const {t} = useTranslation();
  const overYen = netYen - USUAL_THRESHOLD_YEN;
  const isOver = overYen > 0;
  const figures = {
    threshold: formatYen(USUAL_THRESHOLD_YEN),
    yen: formatYen(Math.abs(overYen)),
  };
  const notOver = overYen === 0 ? 'medical.reached' : 'medical.toGo';

  return (
    <>
      <Card hero className="items-center gap-2.5 p-5">
        <View
          accessible
          role="group"
          aria-label={`${t('medical.net')} ${formatYen(netYen)}`}
          className="items-center">
          <AppText variant="label" tone="muted">
            {t('medical.net')}
          </AppText>
          <AppText variant="hero" maxFontSizeMultiplier={1.2}>
            {formatYen(netYen)}
          </AppText>
        </View>
        <ProgressBar
          label={t('medical.progress', figures)}
          share={netYen / USUAL_THRESHOLD_YEN}
          fill={isOver ? 'success' : 'accent'}
        />
        <AppText
          variant="action"
          tone={isOver ? 'success' : 'ink'}
          className="text-center">
          {t(isOver ? 'medical.over' : notOver, figures)}
        </AppText>
      </Card>
      {reimbursedYen > 0 && (
        <FigureStrip
          figures={[
            {label: t('medical.paid'), value: formatYen(paidYen)},
            {label: t('medical.reimbursed'), value: formatYen(reimbursedYen)},
          ]}
        />
      )}
    </>
  );
}
