import {useAtomValue} from 'jotai';
import {useMemo, useState} from 'react';

import {computeDistanceM, expandBounds} from '@/geodesy/measurement';
import {useFormatSlope} from '@/hooks/useFormatSlope';
import {useToast} from '@/hooks/useToast';
import {useUnits} from '@/hooks/useUnits';
import type {Position} from '@/models/geometry';
import {insertMidpoint, moveVertex} from '@/survey/drawing/editShape';
import type {Shape} from '@/survey/drawing/shape';
import {computeSlopePercent} from '@/survey/drawing/slopeProfile';
import {circleTool} from '@/survey/drawing/tools/circleTool';

import {useMapState} from '../mapState';
import {buildDrawingOverlay} from '../overlay/buildDrawingOverlay';
import type {DrawingHandle, DrawingOverlay} from '../overlay/DrawingOverlay';
import {useMapActions} from './useMapActions';
import {useSnap} from './useSnap';

const VIEW_MARGIN_PT = 200;
const EMPTY_OVERLAY: DrawingOverlay = {
  shapes: [],
  handles: [],
  guidePositions: [],
};

interface DrawingMapProps extends DrawingOverlay {
  onHandleTap: (id: string) => void;
  onHandleDrag: (id: string, position: Position) => void;
  onHandleDragEnd: (id: string, position: Position) => void;
}

interface Drag {
  handle: DrawingHandle;
  position: Position;
}

function applyDrag(shape: Shape, {handle, position}: Drag): Shape {
  const {target, kind} = handle;
  if (target === 'rim') {
    return circleTool.addVertex(shape, {position});
  }
  if (kind === 'vertex') {
    return moveVertex(shape, target, {position});
  }
  const inserted = {...target, vertexIndex: target.vertexIndex + 1};
  return moveVertex(insertMidpoint(shape, target), inserted, {position});
}

/** Returns the shapes and handles of the drawing. A drag is previewed, and becomes one edit when the finger lifts. */
export function useDrawingOverlay(): DrawingMapProps {
  const {mapRef, session, settledViewAtom} = useMapState();
  const drawing = useAtomValue(session.stateAtom);
  const settledView = useAtomValue(settledViewAtom);
  const {formatLength} = useUnits();
  const formatSlope = useFormatSlope();
  const {findSnap} = useSnap();
  const {focusVertex} = useMapActions();
  const {showErrorToast} = useToast();
  const [drag, setDrag] = useState<Drag | null>(null);

  const overlay = useMemo(() => {
    const map = mapRef.current;
    if (!drawing || !settledView || !map) {
      return EMPTY_OVERLAY;
    }
    const describeSegment = (start: Position, end: Position) => {
      const length = formatLength(computeDistanceM(start, end));
      const slopePercent =
        drawing.toolName === 'slopeRoute'
          ? computeSlopePercent(start, end)
          : null;
      return slopePercent === null
        ? length
        : `${length} · ${formatSlope(slopePercent)}`;
    };
    const metersPerPoint = map.getMetersPerPoint();
    const bounds = expandBounds(
      map.getVisibleBounds(),
      VIEW_MARGIN_PT * metersPerPoint,
    );
    const shape = drag ? applyDrag(drawing.shape, drag) : drawing.shape;
    const built = buildDrawingOverlay(
      {...drawing, shape},
      {
        bounds,
        metersPerPoint,
        bearingDeg: map.getView().bearingDeg,
        describeSegment,
      },
    );
    return drag ? {...built, guidePositions: []} : built;
  }, [mapRef, drawing, settledView, drag, formatLength, formatSlope]);

  const findHandle = (id: string) =>
    drag?.handle.id === id
      ? drag.handle
      : overlay.handles.find(handle => handle.id === id);

  return {
    ...overlay,
    onHandleTap(id) {
      const {target, kind} = findHandle(id) ?? {};
      if (!target || target === 'rim' || drawing?.toolName === 'circle') {
        return;
      }
      if (kind === 'midpoint') {
        session.edit(shape => insertMidpoint(shape, target));
        focusVertex({...target, vertexIndex: target.vertexIndex + 1});
      } else {
        focusVertex(target);
      }
    },
    onHandleDrag(id, position) {
      const handle = findHandle(id);
      setDrag(handle ? {handle, position} : null);
    },
    onHandleDragEnd(id, position) {
      const handle = findHandle(id);
      const finishDrag = (target: Position | null) => {
        setDrag(null);
        if (handle) {
          session.edit(
            shape => applyDrag(shape, {handle, position: target ?? position}),
            handle.kind === 'midpoint' ? null : undefined,
          );
        }
      };
      findSnap(position).then(finishDrag, error => {
        setDrag(null);
        showErrorToast(error);
      });
    },
  };
}
