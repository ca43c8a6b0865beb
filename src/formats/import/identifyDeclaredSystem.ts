import {identifySystem} from '@/geodesy/identifySystem';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import {UserError} from '@/models/UserError';

/** Returns null for a missing or unusable definition, so that the preview asks for the system. */
export function identifyDeclaredSystem(wkt: string): CoordinateSystem | null {
  try {
    return wkt === '' ? null : identifySystem(wkt);
  } catch (error) {
    if (error instanceof UserError) {
      return null;
    }
    throw error;
  }
}
