export {BaseMapList} from './BaseMapList';
