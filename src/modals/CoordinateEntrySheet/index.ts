export {CoordinateEntrySheet} from './CoordinateEntrySheet';
