declare module 'magvar' {
  /** WMM2025. `declination` is in degrees, east positive; `f` is the total intensity in nanotesla. */
  export function magneticField(
    latitudeDeg: number,
    longitudeDeg: number,
    altitudeKm?: number,
    date?: Date,
  ): {declination: number; f: number};
}
