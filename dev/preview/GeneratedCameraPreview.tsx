import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';

import type {CameraPreviewProps} from '@/services/CameraService';
import {TYPICAL_FIELD_OF_VIEW_DEG} from '@/services/CameraService';
import type {FileService} from '@/services/FileService';

import {drawFieldScene, SCENE_HEIGHT, SCENE_WIDTH} from './drawFieldScene';

/** A camera that sees a drawn power line, from a slightly different spot each time it opens. */
export function GeneratedCameraPreview({
  files,
  onStarted,
  ref,
}: CameraPreviewProps & {files: FileService}) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportStart = useEffectEvent(() =>
    onStarted?.({fieldOfViewDeg: TYPICAL_FIELD_OF_VIEW_DEG, hasFlash: true}),
  );

  useEffect(() => {
    drawFieldScene(
      canvasRef.current!.getContext('2d', {willReadFrequently: true})!,
    );
    reportStart();
  }, []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const dataUrl = canvasRef.current!.toDataURL('image/jpeg', 0.9);
      const bytes = await (await fetch(dataUrl)).arrayBuffer();
      const path = `${files.cacheDirectory}/${crypto.randomUUID()}.jpg`;
      await files.makeDirectory(files.cacheDirectory);
      await files.writeFile(path, new Uint8Array(bytes));
      return path;
    },
  }));

  return (
    <canvas
      ref={canvasRef}
      width={SCENE_WIDTH}
      height={SCENE_HEIGHT}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
      }}
    />
  );
}
