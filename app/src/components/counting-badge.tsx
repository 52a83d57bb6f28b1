import type {Counting} from '@tsumoreshi/core/api/fields';
import {useTranslation} from 'react-i18next';
import {Badge} from './badge';
import {COUNTING_ICONS} from './counting-icons';

/** Marks an entry that is outside the month's totals. */
export function CountingBadge({counting}: {counting: Counting}) {
  const {t} = useTranslation();
  return (
    counting !== 'ordinary' && (
      <Badge
        icon={COUNTING_ICONS[counting]}
        label={t(`common.countings.${counting}`)}
      />
    )
  );
}
