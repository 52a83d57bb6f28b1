import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Badge} from '../../../components/badge';
import {Button} from '../../../components/button';
import {EmptyState} from '../../../components/empty-state';
import {IconTile} from '../../../components/icon';
import {ListCard} from '../../../components/list-card';
import {Loaded} from '../../../components/loaded';
import {ErrorNotice} from '../../../components/notice';
import {useDateText} from '../../../hooks/use-date-text';
import type {useAwards} from '../../../hooks/use-points';
import {useAppNavigation} from '../../../navigations/stack';

interface AmountProps {
  points: number;
  /** Missing from a history that version 1.0.0 stored. */
  credited?: boolean;
}

function Amount({points, credited}: AmountProps) {
  const {t} = useTranslation();
  const isWaiting = credited === false;
  return (
    <View className="max-w-[40%] items-end gap-0.5">
      <AppText variant="strong" tone={isWaiting ? 'muted' : 'success'}>
        {`+${t('common.points', {points})}`}
      </AppText>
      {isWaiting && <Badge status="warning" label={t('points.uncredited')} />}
      {credited && (
        <AppText variant="tag" tone="muted">
          {t('points.credited')}
        </AppText>
      )}
    </View>
  );
}

export function AwardHistory({awards}: {awards: ReturnType<typeof useAwards>}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dateText = useDateText();

  return (
    <Loaded query={awards}>
      {({pages}) => (
        <>
          {pages
            .flatMap(page => page.awards)
            .map(({id, type, tierDays, awardDate, points, credited}) => (
              <ListCard
                key={id}
                tile={
                  type === 'bonus' ? (
                    <IconTile name="gift-outline" tone="warning" />
                  ) : (
                    <IconTile name="receipt-outline" />
                  )
                }
                title={t(`points.${type}`, {days: tierDays})}
                subtitle={dateText.full(awardDate)}
                trailing={<Amount points={points} credited={credited} />}
              />
            ))}
          {pages[0]?.awards.length === 0 && (
            <EmptyState icon="ribbon-outline" message={t('points.none')}>
              <Button
                small
                icon="camera"
                label={t('common.scanReceipt')}
                onPress={() => navigation.navigate('ReceiptCamera')}
              />
            </EmptyState>
          )}
          {awards.isFetchNextPageError && <ErrorNotice error={awards.error} />}
          {awards.hasNextPage && (
            <Button
              small
              variant="outline"
              label={t('common.showMore')}
              busy={awards.isFetchingNextPage}
              onPress={awards.fetchNextPage}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
