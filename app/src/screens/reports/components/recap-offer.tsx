import {periodMonth, shiftPeriod, type Period} from '@tsumoreshi/core/periods';
import {hasRecap} from '@tsumoreshi/core/reports/recap';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {IconButton} from '../../../components/button';
import {Card} from '../../../components/card';
import {IconTile} from '../../../components/icon';
import {ListRow} from '../../../components/list-card';
import {preferencesChanged} from '../../../features/preferences.slice';
import {useAppDispatch, useAppSelector} from '../../../features/store';
import {useCurrentPeriod} from '../../../hooks/use-current-period';
import {useDateText} from '../../../hooks/use-date-text';
import {useEntries} from '../../../hooks/use-entries';
import {useToday} from '../../../hooks/use-today';
import {useAppNavigation} from '../../../navigations/stack';

function Offer({period}: {period: Period}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const dateText = useDateText();
  const today = useToday();
  const {entries, state} = useEntries(period);
  const month = periodMonth(period);

  return (
    state === 'ready' &&
    hasRecap(entries, period, today) && (
      <Card className="flex-row items-center pr-1">
        <Pressable
          role="button"
          onPress={() => navigation.navigate('Recap', {period})}
          className="flex-1 active:opacity-60">
          <ListRow
            tile={<IconTile name="sparkles-outline" />}
            title={t('reports.recap.title', {month: dateText.month(month)})}
            subtitle={t('reports.recap.offer')}
          />
        </Pressable>
        <IconButton
          icon="close"
          tone="muted"
          label={t('reports.recap.dismiss')}
          onPress={() => dispatch(preferencesChanged({dismissedRecap: month}))}
        />
      </Card>
    )
  );
}

/** Leads to the recap of the period that ended last, until it is dismissed. */
export function RecapOffer() {
  const ended = shiftPeriod(useCurrentPeriod(), -1);
  const dismissed = useAppSelector(
    ({preferences}) => preferences.dismissedRecap,
  );
  return dismissed !== periodMonth(ended) && <Offer period={ended} />;
}
