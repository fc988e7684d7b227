import { type Bounds, type Camera, getFittingScale, type ViewportSize } from '@crochet/geometry';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface CameraGestures {
  /** Follows the fingers on the UI thread. */
  liveCamera: SharedValue<Camera>;
  /** The camera to draw with. It catches up with `liveCamera` in steps, and when a gesture ends. */
  drawnCamera: Camera;
  gesture: ComposedGesture;
  moveCamera: (camera: Camera) => void;
  minScale: number;
}

export const MAX_SCALE = 60;

/** A gesture redraws the chart after it pans this many screen points, or zooms by this factor. */
const REDRAW_DISTANCE = 24;
const REDRAW_ZOOM_FACTOR = 1.2;

/** The screen points by which the chart can be dragged past its edge, to clear the buttons. */
const OVERSCROLL = 72;

/** Limits one coordinate of the camera so that the viewport stays on a chart that extends from `start` to `end`. */
function limitCenter(center: number, start: number, end: number, viewportLength: number, scale: number): number {
  'worklet';
  const margin = Math.min(viewportLength / scale, end - start) / 2 - OVERSCROLL / scale;
  return clamp(center, start + margin, end - margin);
}

function needsRedraw(live: Camera, drawn: Camera): boolean {
  'worklet';
  const distance = Math.hypot(live.x - drawn.x, live.y - drawn.y) * live.scale;
  return (
    distance > REDRAW_DISTANCE || Math.max(live.scale / drawn.scale, drawn.scale / live.scale) > REDRAW_ZOOM_FACTOR
  );
}

/** Pans and zooms a camera over `bounds`. `signX` is -1 for a mirrored chart. */
export function useCameraGestures(
  initialCamera: Camera,
  bounds: Bounds,
  size: ViewportSize,
  signX: 1 | -1,
): CameraGestures {
  const minScale = getFittingScale(bounds, size);
  const limitCamera = useCallback(
    (camera: Camera): Camera => {
      'worklet';
      const scale = clamp(camera.scale, minScale, MAX_SCALE);
      return {
        x: limitCenter(camera.x, bounds.left, bounds.right, size.width, scale),
        y: limitCenter(camera.y, bounds.top, bounds.bottom, size.height, scale),
        scale,
      };
    },
    [bounds, minScale, size],
  );
  const [drawnCamera, setDrawnCamera] = useState(() => limitCamera(initialCamera));
  const liveCamera = useSharedValue(drawnCamera);
  // The last camera that was drawn; `null` while a redraw is pending, so that redraws do not queue up.
  const settledCamera = useSharedValue<Camera | null>(drawnCamera);
  useEffect(() => settledCamera.set(drawnCamera), [settledCamera, drawnCamera]);

  const gesture = useMemo(() => {
    const redraw = (): void => {
      'worklet';
      settledCamera.set(null);
      scheduleOnRN(setDrawnCamera, { ...liveCamera.get() });
    };
    const updateCamera = (camera: Camera): void => {
      'worklet';
      liveCamera.set(limitCamera(camera));
      const settled = settledCamera.get();
      if (settled && needsRedraw(liveCamera.get(), settled)) redraw();
    };
    const pan = Gesture.Pan()
      .withTestId('chart-pan')
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { x, y, scale } = liveCamera.get();
        updateCamera({ x: x - (signX * changeX) / scale, y: y - changeY / scale, scale });
      })
      .onEnd(redraw);
    const pinch = Gesture.Pinch()
      .withTestId('chart-pinch')
      .onChange(({ scaleChange, focalX, focalY }) => {
        const { x, y, scale } = liveCamera.get();
        const nextScale = clamp(scale * scaleChange, minScale, MAX_SCALE);
        // The point between the fingers stays where it is.
        const shift = 1 / scale - 1 / nextScale;
        updateCamera({
          x: x + signX * (focalX - size.width / 2) * shift,
          y: y + (focalY - size.height / 2) * shift,
          scale: nextScale,
        });
      })
      .onEnd(redraw);
    return Gesture.Simultaneous(pan, pinch);
  }, [liveCamera, settledCamera, limitCamera, minScale, size, signX]);

  const moveCamera = (camera: Camera): void => {
    const limitedCamera = limitCamera(camera);
    liveCamera.set(limitedCamera);
    setDrawnCamera(limitedCamera);
  };
  return { liveCamera, drawnCamera, gesture, moveCamera, minScale };
}
