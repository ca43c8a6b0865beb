export type {StakeoutListScreenParams} from './StakeoutListScreen';
export {StakeoutListScreen} from './StakeoutListScreen';
