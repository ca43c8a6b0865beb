export {StorageScreen} from './StorageScreen';
