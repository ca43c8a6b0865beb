export type {SettingsScreenParams} from './SettingsScreen';
export {SettingsScreen} from './SettingsScreen';
