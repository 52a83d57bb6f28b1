import type {Kind} from '@tsumoreshi/core/api/fields';
import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {COUNTING_ICONS} from '../../../components/counting-icons';
import {Icon} from '../../../components/icon';

interface Props {
  kind: Kind;
  yen: number;
  /** Whether the figure beside it takes them in. */
  counted: 'within' | 'apart';
}

/** What the special entries come to, if anything. */
export function SpecialNote({kind, yen, counted}: Props) {
  const {t} = useTranslation();
  return (
    yen !== 0 && (
      <View className="flex-row items-center gap-1">
        <Icon name={COUNTING_ICONS.special} size={12} />
        <AppText variant="note" tone="muted" className="shrink">
          {t(`reports.special.${counted}.${kind}`, {yen: formatYen(yen)})}
        </AppText>
      </View>
    )
  );
}
