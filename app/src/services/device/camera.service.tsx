import {
  useCallback,
  useImperativeHandle,
  useState,
  type ComponentProps,
} from 'react';
import {useCameraPermission, usePhotoOutput} from 'react-native-vision-camera';
import {BackCamera} from './back-camera';
import type {Camera, CameraAccess} from './camera';
import {savePicture} from './save-picture';

function useAccess(): CameraAccess {
  const {hasPermission, canRequestPermission, requestPermission} =
    useCameraPermission();
  // After a first refusal, Android still reports the permission as undecided.
  const [asked, setAsked] = useState(false);
  const request = useCallback(async () => {
    await requestPermission();
    setAsked(true);
  }, [requestPermission]);

  if (hasPermission) {
    return {status: 'granted', request};
  }
  return {
    status: canRequestPermission && !asked ? 'undecided' : 'refused',
    request,
  };
}

function Viewfinder({ref, ...view}: ComponentProps<Camera['Viewfinder']>) {
  const output = usePhotoOutput({containerFormat: 'jpeg'});
  useImperativeHandle(
    ref,
    () => ({
      async capture() {
        // A flash glares on thermal paper; the torch gives even light.
        const photo = await output.capturePhoto({flashMode: 'off'}, {});
        return savePicture(
          await photo.toImageAsync().finally(() => photo.dispose()),
        );
      },
    }),
    [output],
  );
  return <BackCamera output={output} {...view} />;
}

export const camera: Camera = {useAccess, Viewfinder};
