import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  type CameraOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type {ViewfinderProps} from './camera';

interface Props extends ViewfinderProps {
  output: CameraOutput;
}

export function BackCamera({output, active, torch, onUnavailable}: Props) {
  const camera = useRef<CameraRef>(null);
  const [running, setRunning] = useState(false);

  // The `torchMode` prop reports a missing torch, or on Android a camera that is
  // still starting, through `onError`, which would take a working camera away.
  useEffect(() => {
    const controller = camera.current?.controller;
    if (running && controller?.device.hasTorch) {
      // Rejects when a newer switch overtakes it.
      controller.setTorchMode(torch ? 'on' : 'off').catch(() => undefined);
    }
  }, [running, torch]);

  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[output]}
      isActive={active}
      // A phone held flat over a receipt cannot sense which way is up.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setRunning(true)}
      onStopped={() => setRunning(false)}
      onError={onUnavailable}
    />
  );
}
