import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {IconButton} from '../../../components/button';
import {BlackModal} from '../lens/black-page';
import {useZoom} from './use-zoom';

const BUTTON = 'bg-white/15';

export function PhotoZoomModal({
  uri,
  onClose,
}: {
  uri: string;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const {gesture, style, onLayout, zoomBy, pageBy} = useZoom();
  return (
    <BlackModal title={t('entry.photo.title')} onClose={onClose}>
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView>
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            onLayout={onLayout}
            className="flex-1 overflow-hidden">
            <Animated.View
              testID="zoomed-photo"
              style={[StyleSheet.absoluteFill, style]}>
              <Image
                aria-label={t('entry.photo.title')}
                source={{uri}}
                resizeMode="contain"
                // Otherwise Android shrinks a large photo, and zoomed print blurs.
                resizeMethod="none"
                style={StyleSheet.absoluteFill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      <View className="flex-row justify-center gap-4 p-3">
        <IconButton
          icon="remove"
          tone="white"
          label={t('entry.photo.zoomOut')}
          className={BUTTON}
          onPress={() => zoomBy(1 / 2)}
        />
        <IconButton
          icon="add"
          tone="white"
          label={t('entry.photo.zoomIn')}
          className={BUTTON}
          onPress={() => zoomBy(2)}
        />
        <IconButton
          icon="chevron-up"
          tone="white"
          label={t('entry.photo.up')}
          className={BUTTON}
          onPress={() => pageBy(1)}
        />
        <IconButton
          icon="chevron-down"
          tone="white"
          label={t('entry.photo.down')}
          className={BUTTON}
          onPress={() => pageBy(-1)}
        />
      </View>
    </BlackModal>
  );
}
