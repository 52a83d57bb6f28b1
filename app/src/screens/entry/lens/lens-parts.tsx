import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import {Card} from '../../../components/card';
import {EmptyState} from '../../../components/empty-state';
import {Icon} from '../../../components/icon';
import {useServices} from '../../../context/services.context';
import type {Lens} from './use-lens';

const CORNERS = [
  'left-0 top-0 rounded-tl-hero border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-hero border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-hero border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-hero border-b-4 border-r-4',
];

/** Lets touches through, since a tap on the picture focuses the camera. */
export function FrameGuide({
  hint,
  shape,
}: {
  hint: string;
  shape: 'tall' | 'wide';
}) {
  return (
    <View className="pointer-events-none flex-1 items-center justify-center gap-3 p-4">
      <View className={`w-[84%] ${shape === 'tall' ? 'flex-1' : 'h-44'}`}>
        {CORNERS.map(corner => (
          <View
            key={corner}
            className={`absolute h-10 w-10 border-white ${corner}`}
          />
        ))}
      </View>
      <View className="rounded-hero bg-black/75 px-4 py-1.5">
        <AppText variant="note" tone="white" className="text-center">
          {hint}
        </AppText>
      </View>
    </View>
  );
}

export function TorchSwitch({lens: {status, view, switchTorch}}: {lens: Lens}) {
  const {t} = useTranslation();
  return (
    status === 'granted' &&
    view.active && (
      <Pressable
        role="switch"
        aria-label={t('entry.lens.torch')}
        aria-checked={view.torch}
        onPress={switchTorch}
        className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${view.torch ? 'bg-accent' : 'bg-transparent'}`}>
        <Icon
          name={view.torch ? 'flashlight' : 'flashlight-outline'}
          tone="white"
          size={22}
        />
      </Pressable>
    )
  );
}

/** A message in place of the live picture. */
export function LensCard({children}: PropsWithChildren) {
  return (
    <ScrollView
      className="bg-black/60"
      contentContainerClassName="grow justify-center p-4">
      <Card hero aria-live="polite">
        {children}
      </Card>
    </ScrollView>
  );
}

/** Why there is no live picture, if there is none. Children are the other ways to do the job. */
export function LensTrouble({
  lens: {status},
  job,
  children,
}: PropsWithChildren<{lens: Lens; job: 'camera' | 'barcode'}>) {
  const {t} = useTranslation();
  const {links} = useServices();
  return (
    (status === 'refused' || status === 'unavailable') && (
      <LensCard>
        <EmptyState
          icon="camera-outline"
          tone="warning"
          title={t(`entry.lens.${status}`)}
          message={t(`entry.${job}.${status}`)}>
          {status === 'refused' && (
            <Button
              icon="settings-outline"
              label={t('entry.lens.openSettings')}
              onPress={() => links.openSettings()}
            />
          )}
          {children}
        </EmptyState>
      </LensCard>
    )
  );
}
