export {MapStatusChips} from './MapStatusChips';
