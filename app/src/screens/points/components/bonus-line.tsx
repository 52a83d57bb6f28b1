import type {BonusOutlook} from '@tsumoreshi/core/points/bonus-outlook';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/app-text';

/** The next bonus, or why this month has none left. */
export function BonusLine({outlook}: {outlook: BonusOutlook}) {
  const {t} = useTranslation();
  return (
    <AppText
      variant="action"
      tone={outlook.state === 'out_of_reach' ? 'muted' : 'warning'}
      className="shrink">
      {outlook.state === 'ahead'
        ? t('points.stamps.next', {
            count: outlook.daysToGo,
            points: outlook.points,
          })
        : t(`points.noBonus.${outlook.state}.line`)}
    </AppText>
  );
}
