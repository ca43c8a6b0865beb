import type {Constellation} from '@/models/fix';

/** `letter` is the constellation's RINEX code. Each colour keeps 4.5:1 contrast with white. */
export const CONSTELLATION_STYLES: Record<
  Constellation,
  {letter: string; color: string}
> = {
  GPS: {letter: 'G', color: '#1668E3'},
  GLONASS: {letter: 'R', color: '#B42318'},
  Galileo: {letter: 'E', color: '#7A3CC8'},
  BeiDou: {letter: 'C', color: '#B05A00'},
  QZSS: {letter: 'J', color: '#0A7A3F'},
  NavIC: {letter: 'I', color: '#C2237F'},
  SBAS: {letter: 'S', color: '#39424D'},
};
