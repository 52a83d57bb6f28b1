import type {Kind} from '@tsumoreshi/core/api/fields';
import {formatYen} from '@tsumoreshi/core/money';
import type {GroupFigure} from '@tsumoreshi/core/reports/breakdown';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {CategoryTile} from '../../../components/category-tile';
import {Icon} from '../../../components/icon';
import {useChangeText} from '../use-change-text';
import type {ShownGroup} from '../use-groupings';
import {Change} from './change';

const ROW = 'min-h-14 flex-row items-center gap-2.5 border-t border-rule py-2';

interface Props extends GroupFigure<ShownGroup> {
  kind: Kind;
  onPress?: () => void;
}

export function LegendRow({
  group,
  yen,
  share,
  changeYen,
  kind,
  onPress,
}: Props) {
  const {t} = useTranslation();
  const changeText = useChangeText();
  const note =
    yen < 0 ? t('reports.breakdown.refunded') : `${(share * 100).toFixed(1)}%`;
  const label = [group.label, formatYen(yen), note, changeText(changeYen)]
    .filter(Boolean)
    .join(', ');
  const content = (
    <>
      <CategoryTile category={group} size={36} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText variant="row" className="flex-1">
            {group.label}
          </AppText>
          <AppText variant="strong">{formatYen(yen)}</AppText>
        </View>
        <View className="flex-row items-center justify-end">
          {yen >= 0 && (
            <View className="h-1.5 flex-1 rounded-full bg-raised">
              {yen > 0 && (
                <View
                  className="h-full min-w-1.5 rounded-full"
                  style={{width: `${share * 100}%`, backgroundColor: group.hex}}
                />
              )}
            </View>
          )}
          <AppText
            variant="note"
            tone="muted"
            className="min-w-12 shrink text-right">
            {note}
          </AppText>
          <Change
            yen={changeYen}
            measure={kind}
            className="min-w-20 pl-2 text-right"
          />
        </View>
      </View>
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`active:opacity-60 ${ROW}`}>
      {content}
      <Icon name="chevron-forward" tone="muted" size={16} />
    </Pressable>
  ) : (
    <View accessible role="group" aria-label={label} className={ROW}>
      {content}
    </View>
  );
}
