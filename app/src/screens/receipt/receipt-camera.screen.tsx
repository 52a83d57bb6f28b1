import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {Notice} from '../../components/notice';
import {useServices} from '../../context/services.context';
import type {ScreenProps} from '../../models/routes';
import type {Shutter} from '../../services/device/camera';
import {BlackPage} from '../entry/lens/black-page';
import {FrameGuide, LensTrouble, TorchSwitch} from '../entry/lens/lens-parts';
import {useLens} from '../entry/lens/use-lens';
import {AwaitedReceipt} from './components/awaited-receipt';
import {CameraControls} from './components/camera-controls';
import {CameraModes} from './components/camera-modes';
import {LastRows} from './components/last-rows';
import {useScanning} from './use-scanning';

export function ReceiptCameraScreen({
  navigation,
  route,
}: ScreenProps<'ReceiptCamera'>) {
  const {t} = useTranslation();
  const {Viewfinder} = useServices().camera;
  const shutter = useRef<Shutter>(null);
  const scanning = useScanning(route.params);
  const {awaitedId, mode, error} = scanning;
  const lastShot = scanning.shots.at(-1);
  const lens = useLens(!awaitedId);
  const live = !awaitedId && lens.status === 'granted';

  return (
    <BlackPage
      book={{isDestination: true}}
      title={t('common.scanReceipt')}
      actions={<TorchSwitch lens={lens} />}
      onClose={navigation.goBack}>
      {live && lastShot && <LastRows shot={lastShot} />}
      <View className="flex-1">
        {live && (
          <>
            <Viewfinder ref={shutter} {...lens.view} />
            <FrameGuide
              shape="tall"
              hint={t(`pile.camera.hints.${lastShot ? 'next' : mode}`)}
            />
          </>
        )}
        {awaitedId ? (
          <AwaitedReceipt
            entryId={awaitedId}
            onReview={() => scanning.review(awaitedId)}
            onCancel={() => scanning.cancel(awaitedId)}
          />
        ) : (
          <LensTrouble lens={lens} job="camera">
            <Button
              variant="outline"
              icon="images-outline"
              label={t('entry.camera.gallery')}
              busy={scanning.busy}
              onPress={scanning.pick}
            />
          </LensTrouble>
        )}
      </View>
      {!!error && (
        <Card className="mx-4 my-2">
          <Notice status="danger" message={error} />
        </Card>
      )}
      {live && (
        <>
          <CameraModes scanning={scanning} />
          <CameraControls
            scanning={scanning}
            onCapture={() => scanning.capture(shutter.current)}
            onManual={() => navigation.replace('ManualEntry')}
          />
        </>
      )}
    </BlackPage>
  );
}
