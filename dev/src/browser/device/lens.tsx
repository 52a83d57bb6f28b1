import type {ViewfinderProps} from '@tsumoreshi/app/src/services/device/camera';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type Ref,
} from 'react';
import {useControl} from '../controls';
import {Still, type FrameSource, type Scene} from './still';

interface LensProps extends ViewfinderProps {
  ref: Ref<FrameSource>;
  /** A sample that is held in front of the webcam. */
  held: Scene | null;
  /** What is there to see on a computer with no webcam. */
  fallback: Scene;
}

interface WebcamProps {
  ref: Ref<FrameSource>;
  setMissing: (missing: boolean) => void;
}

function Webcam({ref, setMissing}: WebcamProps) {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const element = video.current;
    async function open() {
      const stream = await navigator.mediaDevices.getUserMedia({
        video: {facingMode: 'environment', width: 4096, height: 4096},
      });
      if (element) {
        element.srcObject = stream;
      }
      return stream;
    }
    const opening = open().catch(() => setMissing(true));
    return () => {
      void opening.then(stream =>
        stream?.getTracks().forEach(track => track.stop()),
      );
    };
  }, [setMissing]);

  useImperativeHandle(ref, () => ({
    grab: async () =>
      video.current &&
      video.current.readyState >= video.current.HAVE_CURRENT_DATA
        ? createImageBitmap(video.current)
        : null,
  }));

  return <video ref={video} autoPlay muted playsInline className="size-full" />;
}

/** The live picture behind the receipt camera and the barcode scanner. */
export function Lens(props: LensProps) {
  const {ref, held, fallback, active, torch, onUnavailable} = props;
  const [webcamMissing, setWebcamMissing] = useState(false);
  const broken = useControl('camera') === 'broken';
  const scene = held ?? (webcamMissing ? fallback : null);

  useEffect(() => {
    if (broken) {
      onUnavailable();
    }
  }, [broken, onUnavailable]);

  return (
    <div
      aria-hidden
      className={`absolute inset-0 bg-black ${torch ? 'brightness-125' : ''}`}>
      {scene && (
        <Still ref={ref} scene={scene} className="size-full object-contain" />
      )}
      {!scene && active && <Webcam ref={ref} setMissing={setWebcamMissing} />}
    </div>
  );
}
