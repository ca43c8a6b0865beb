export {CoordinateSystemSheet} from './CoordinateSystemSheet';
