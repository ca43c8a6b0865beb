import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {CoordinateFormat} from '@/geodesy/createCoordinateFormat';
import {createCoordinateFormat} from '@/geodesy/createCoordinateFormat';
import type {CoordinateDisplay} from '@/models/coordinateSystem';

import {useProject} from './useProject';

const LOADING_DISPLAY: CoordinateDisplay = {format: 'utm'};

/** Shows and reads positions in the project's coordinate system. */
export function useCoordinateFormat(projectId: string): CoordinateFormat {
  const {t} = useTranslation('coordinates');
  const display = useProject(projectId).data?.crsDisplay ?? LOADING_DISPLAY;
  return useMemo(() => createCoordinateFormat(display, t), [display, t]);
}
