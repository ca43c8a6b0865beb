export type {CompassScreenParams} from './CompassScreen';
export {CompassScreen} from './CompassScreen';
