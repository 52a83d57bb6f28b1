import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Icon} from '../../../components/icon';
import {preferencesChanged} from '../../../features/preferences.slice';
import {useAppDispatch, useAppSelector} from '../../../features/store';

function OrderToggle() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(
    ({preferences}) => preferences.legendOrder === 'amount',
  );
  const tone = isOn ? 'link' : 'muted';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isOn}
      onPress={() =>
        dispatch(preferencesChanged({legendOrder: isOn ? 'own' : 'amount'}))
      }
      className="ml-auto min-h-11 flex-row items-center gap-1 px-1 active:opacity-60">
      <Icon name={isOn ? 'checkbox' : 'square-outline'} tone={tone} size={17} />
      <AppText variant="action" tone={tone}>
        {t('reports.breakdown.byAmount')}
      </AppText>
    </Pressable>
  );
}

interface Props {
  groupings: readonly {label: string}[];
  chosen: number;
  onChoose: (at: number) => void;
}

/** What the legend is divided by, and its order. */
export function LegendControls({groupings, chosen, onChoose}: Props) {
  const {t} = useTranslation();
  return (
    <View className="flex-row flex-wrap">
      <View
        role="radiogroup"
        aria-label={t('reports.breakdown.by')}
        className="shrink flex-row flex-wrap">
        {groupings.map(({label}, at) => (
          <Pressable
            key={label}
            role="radio"
            aria-checked={at === chosen}
            onPress={() => onChoose(at)}
            className={`min-h-11 justify-center border-b-2 px-2 active:opacity-60 ${at === chosen ? 'border-link' : 'border-transparent'}`}>
            <AppText variant="action" tone={at === chosen ? 'link' : 'muted'}>
              {label}
            </AppText>
          </Pressable>
        ))}
      </View>
      <OrderToggle />
    </View>
  );
}
