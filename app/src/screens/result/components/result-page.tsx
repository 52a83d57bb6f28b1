import {useEffect, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/button';
import {Screen} from '../../../components/screen';
import type {CameraMode} from '../../../navigations/entry/routes';
import {useAppNavigation} from '../../../navigations/stack';

const DOUBLE_TAP_MS = 500;

type Props = PropsWithChildren<{
  /** How the camera opens for another. */
  mode: CameraMode;
  /** Something on the page is more pressing than Done. */
  hasFailure: boolean;
}>;

export function ResultPage({mode, hasFailure, children}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  // Done lies where Register was, so a double tap would close the result unseen.
  const [justOpened, setJustOpened] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustOpened(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen
      title={t('entry.result.title')}
      footer={
        <View className="flex-row gap-3">
          <Button
            variant="outline"
            icon="camera-outline"
            label={t('entry.result.scanAnother')}
            className="shrink grow"
            onPress={() => navigation.replace('ReceiptCamera', {mode})}
          />
          <View
            pointerEvents={justOpened ? 'box-only' : 'auto'}
            className="min-w-[36%] grow">
            <Button
              variant={hasFailure ? 'outline' : 'fill'}
              label={t('common.done')}
              className="grow"
              onPress={navigation.goBack}
            />
          </View>
        </View>
      }>
      {children}
      <Button
        small
        variant="quiet"
        icon="help-circle-outline"
        label={t('points.how')}
        className="-mt-2"
        onPress={() => navigation.navigate('Faq')}
      />
    </Screen>
  );
}
