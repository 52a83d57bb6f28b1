import {useTranslation} from 'react-i18next';
import {Field} from '../../components/field';
import {Segments} from '../../components/segments';
import {Sheet} from '../../components/sheet';
import {preferencesChanged} from '../../features/preferences.slice';
import {useAppDispatch, useAppSelector} from '../../features/store';

const CHOICES = {
  language: ['system', 'ja', 'en'],
  appearance: ['system', 'light', 'dark'],
} as const;

export function DisplayModal({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const preferences = useAppSelector(state => state.preferences);
  const dispatch = useAppDispatch();
  return (
    <Sheet
      icon="language-outline"
      title={t('settings.display.title')}
      onClose={onClose}>
      {(['language', 'appearance'] as const).map(name => (
        <Field key={name} label={t(`settings.display.${name}`)}>
          <Segments
            label={t(`settings.display.${name}`)}
            options={CHOICES[name].map(value => ({
              value,
              label: t(`settings.display.${value}`),
            }))}
            value={preferences[name]}
            onChange={value => dispatch(preferencesChanged({[name]: value}))}
          />
        </Field>
      ))}
    </Sheet>
  );
}
