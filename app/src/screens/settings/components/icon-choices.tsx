import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Field} from '../../../components/field';
import {Icon} from '../../../components/icon';
import {icons as described} from '../../../locales/en/icons';

// An icon is on offer when it has a name for screen readers.
const ICONS = Object.keys(described) as (keyof typeof described)[];

export function IconChoices({
  value,
  onChange,
}: {
  value: string;
  onChange: (icon: string) => void;
}) {
  const {t} = useTranslation();
  const label = t('settings.categories.icon');
  return (
    <Field label={label}>
      <View
        role="radiogroup"
        aria-label={label}
        className="-mx-0.5 flex-row flex-wrap">
        {ICONS.map(icon => (
          <Pressable
            key={icon}
            role="radio"
            aria-label={t(`icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            className="w-[16.66%] p-0.5 active:opacity-60">
            <View
              className={`h-11 items-center justify-center rounded-card ${icon === value ? 'bg-accent' : 'bg-raised'}`}>
              <Icon
                name={`${icon}-outline`}
                tone={icon === value ? 'white' : 'ink'}
                size={22}
              />
            </View>
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
