export {FeaturePickerSheet} from './FeaturePickerSheet';
