import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {EmptyState} from '../../components/empty-state';
import {Notice} from '../../components/notice';
import {ProgressBar} from '../../components/progress-bar';
import {useServices} from '../../context/services.context';
import type {ScreenProps} from '../../models/routes';
import type {Shutter} from '../../services/device/camera';
import {Waiting} from '../entry/components/waiting';
import {BlackPage} from '../entry/lens/black-page';
import {
  FrameGuide,
  LensCard,
  LensTrouble,
  TorchSwitch,
} from '../entry/lens/lens-parts';
import {useLens} from '../entry/lens/use-lens';
import {CameraControls} from './components/camera-controls';
import {DraftChoice} from './components/draft-choice';
import {useDraft} from './use-draft';
import {useReceiptReading} from './use-receipt-reading';

export function ReceiptCameraScreen({
  navigation,
}: ScreenProps<'ReceiptCamera'>) {
  const {t} = useTranslation();
  const {Viewfinder} = useServices().camera;
  const shutter = useRef<Shutter>(null);
  const [inTheWay, setInTheWay] = useState(useDraft().draft);
  const review = () => navigation.replace('ReceiptReview');
  const {step, capture, pick, typeByHand, cancel} = useReceiptReading(review);
  const aiming = !inTheWay && !('uri' in step);
  const lens = useLens(aiming);
  const live = aiming && lens.status === 'granted';

  return (
    <BlackPage
      title={t('common.scanReceipt')}
      actions={<TorchSwitch lens={lens} />}
      onClose={navigation.goBack}>
      <View className="flex-1">
        {inTheWay && (
          <DraftChoice
            draft={inTheWay}
            onResume={review}
            onReplace={() => setInTheWay(undefined)}
          />
        )}
        {live && (
          <>
            <Viewfinder ref={shutter} {...lens.view} />
            <FrameGuide shape="tall" hint={t('entry.camera.hint')} />
          </>
        )}
        {aiming && (
          <LensTrouble lens={lens} job="camera">
            <Button
              variant="outline"
              icon="images-outline"
              label={t('entry.camera.gallery')}
              onPress={pick}
            />
          </LensTrouble>
        )}
        {'uri' in step && (
          <Image
            aria-hidden
            source={{uri: step.uri}}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
        {step.name === 'reading' && (
          <LensCard>
            <Waiting
              title={t('entry.camera.reading')}
              note={t('entry.camera.readingNote')}>
              {step.share !== undefined && (
                <ProgressBar
                  thin
                  label={t('entry.camera.reading')}
                  share={step.share}
                />
              )}
              <Button
                small
                variant="outline"
                label={t('common.cancel')}
                className="mt-1"
                onPress={cancel}
              />
            </Waiting>
          </LensCard>
        )}
        {step.name === 'unread' && (
          <LensCard>
            <EmptyState
              icon="scan-outline"
              tone="warning"
              title={t('entry.camera.noText')}
              message={t('entry.camera.noTextNote')}>
              <Button
                icon="camera-outline"
                label={t('entry.camera.retake')}
                onPress={cancel}
              />
              <Button
                variant="outline"
                icon="create-outline"
                label={t('entry.camera.typeIt')}
                onPress={() => typeByHand(step.uri)}
              />
            </EmptyState>
          </LensCard>
        )}
      </View>
      {step.name === 'aiming' && !!step.error && (
        <Card className="mx-4 my-2">
          <Notice status="danger" message={step.error} />
        </Card>
      )}
      {live && (
        <CameraControls
          busy={step.name === 'taking'}
          onCapture={() => capture(shutter.current)}
          onGallery={pick}
          onManual={() => navigation.replace('ManualEntry')}
        />
      )}
    </BlackPage>
  );
}
