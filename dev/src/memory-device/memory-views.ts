import type {
  Camera,
  CameraAccess,
  Shutter,
  ViewfinderProps,
} from '@tsumoreshi/app/src/services/device/camera';
import type {DatePickerProps} from '@tsumoreshi/app/src/services/device/date-picker';
import type {Picture} from '@tsumoreshi/app/src/services/device/files';
import type {ScannerProps} from '@tsumoreshi/app/src/services/device/scanner';
import {createObservable} from '@tsumoreshi/app/src/utils/observable';
import type {Day} from '@tsumoreshi/core/dates';
import {
  useEffect,
  useImperativeHandle,
  useSyncExternalStore,
  type Ref,
} from 'react';

/** A component that draws nothing, and lets a test reach its props while it is mounted. */
function createBlankView<Props>(name: string) {
  let mounted: Props | null = null;

  function useProps(props: Props) {
    useEffect(() => {
      mounted = props;
      return () => {
        mounted = null;
      };
    });
    return null;
  }

  function current(): Props {
    if (!mounted) {
      throw new Error(`The ${name} is not open`);
    }
    return mounted;
  }

  return {useProps, current};
}

export function createMemoryCamera(newPicture: () => Picture) {
  const {useProps, current} = createBlankView<ViewfinderProps>('camera');
  const access = createObservable<CameraAccess['status']>('granted');
  const request = async () =>
    access.set(access.get() === 'refused' ? 'refused' : 'granted');
  const camera = {
    useAccess: () => ({
      status: useSyncExternalStore(access.subscribe, access.get),
      request,
    }),
    Viewfinder(props: ViewfinderProps & {ref: Ref<Shutter>}): null {
      useImperativeHandle(props.ref, () => ({capture: () => camera.capture()}));
      return useProps(props);
    },
    capture: async () => newPicture(),
    setAccess: access.set,
    breakDown: () => current().onUnavailable(),
  };
  return camera satisfies Camera;
}

export function createMemoryScanner() {
  const {useProps, current} = createBlankView<ScannerProps>('scanner');
  return {
    Viewfinder: useProps,
    show(digits: string) {
      if (current().active) {
        current().onCode(digits);
      }
    },
  };
}

export function createMemoryDatePicker() {
  const {useProps, current} = createBlankView<DatePickerProps>('date picker');
  return {
    Prompt: useProps,
    pick: (day: Day) => current().onPick(day),
    dismiss: () => current().onDismiss(),
  };
}
