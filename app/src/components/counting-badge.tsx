import type {Counting} from '@tsumoreshi/core/api/fields';
import {useTranslation} from 'react-i18next';
import {Badge} from './badge';

/** Marks an entry that is outside the month's totals. */
export function CountingBadge({counting}: {counting: Counting}) {
  const {t} = useTranslation();
  return (
    counting !== 'ordinary' && (
      <Badge
        icon={counting === 'special' ? 'diamond' : 'eye-off'}
        label={t(`common.countings.${counting}`)}
      />
    )
  );
}
