import {useEffect, useImperativeHandle, useRef, type Ref} from 'react';

export interface FrameSource {
  /** What is in view, or null before the first frame. */
  grab(): Promise<ImageBitmap | null>;
}

export type Scene = () => Promise<OffscreenCanvas>;

interface StillProps {
  scene: Scene;
  className: string;
  ref?: Ref<FrameSource>;
}

/** Shows a drawn sample. */
export function Still({scene, className, ref}: StillProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const shown = useRef<Promise<OffscreenCanvas>>(null);

  useEffect(() => {
    const drawing = (shown.current = scene());
    void drawing.then(picture => {
      if (canvas.current && shown.current === drawing) {
        canvas.current.width = picture.width;
        canvas.current.height = picture.height;
        canvas.current.getContext('2d')?.drawImage(picture, 0, 0);
      }
    });
  }, [scene]);

  useImperativeHandle(ref, () => ({
    grab: async () => shown.current && createImageBitmap(await shown.current),
  }));

  return <canvas ref={canvas} className={className} />;
}
