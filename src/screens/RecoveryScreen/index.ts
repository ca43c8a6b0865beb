export {RecoveryScreen} from './RecoveryScreen';
