export type {AlertsScreenParams} from './AlertsScreen';
export {AlertsScreen} from './AlertsScreen';
