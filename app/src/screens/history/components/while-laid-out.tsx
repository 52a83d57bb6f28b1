import {useIsFocused} from '@react-navigation/native';
import {Activity, useState, type PropsWithChildren} from 'react';
import {View} from 'react-native';

/**
 * Pauses a list while it has no size, as under another screen in a browser.
 * It would measure every row as empty, and then draw them all to fill the view.
 */
export function WhileLaidOut({children}: PropsWithChildren) {
  const [hasSize, setHasSize] = useState(true);
  // Its size returns a frame after its screen does.
  const isFocused = useIsFocused();
  return (
    <>
      {/* Before the list, so that it hears of the change first. */}
      <View
        onLayout={({nativeEvent}) => setHasSize(nativeEvent.layout.width > 0)}
      />
      <Activity mode={hasSize || isFocused ? 'visible' : 'hidden'}>
        {children}
      </Activity>
    </>
  );
}
