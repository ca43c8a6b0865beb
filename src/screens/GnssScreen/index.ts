export type {GnssScreenParams} from './GnssScreen';
export {GnssScreen} from './GnssScreen';
