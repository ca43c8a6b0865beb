export {AboutScreen} from './AboutScreen';
