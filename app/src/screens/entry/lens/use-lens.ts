import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../../../context/services.context';
import type {ViewfinderProps} from '../../../services/device/camera';

export interface Lens {
  status: 'undecided' | 'granted' | 'refused' | 'unavailable';
  view: ViewfinderProps;
  switchTorch: () => void;
}

/** Asks for the camera once it is `wanted`, and runs it only while the app is in front. */
export function useLens(wanted: boolean): Lens {
  const {useAccess} = useServices().camera;
  const {status, request} = useAccess();
  const [torch, setTorch] = useState(false);
  const [broken, setBroken] = useState(false);
  const [inFront, setInFront] = useState(true);
  const onUnavailable = useCallback(() => setBroken(true), []);

  useEffect(() => {
    if (wanted && status === 'undecided') {
      request().catch(onUnavailable);
    }
  }, [wanted, status, request, onUnavailable]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      setInFront(state !== 'background');
      // Another app may have been holding the camera.
      setBroken(false);
    });
    return () => subscription.remove();
  }, []);

  return {
    status: broken ? 'unavailable' : status,
    view: {active: wanted && inFront, torch, onUnavailable},
    switchTorch: () => setTorch(!torch),
  };
}
