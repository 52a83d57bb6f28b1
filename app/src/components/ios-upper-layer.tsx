import {useLayoutEffect, type PropsWithChildren} from 'react';
import {Keyboard, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

/**
 * Takes the place of a `Modal` inside another. When two close together, iOS
 * dismisses only the upper one, and the lower stays frozen over the app.
 */
export function IosUpperLayer({children}: PropsWithChildren) {
  // The field beneath would otherwise keep the keyboard, and cover this layer's buttons.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View collapsable={false} className="flex-1">
        {children}
      </View>
    </FullWindowOverlay>
  );
}
