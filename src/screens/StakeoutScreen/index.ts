export type {StakeoutScreenParams} from './StakeoutScreen';
export {StakeoutScreen} from './StakeoutScreen';
