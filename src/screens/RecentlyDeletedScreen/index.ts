export type {RecentlyDeletedScreenParams} from './RecentlyDeletedScreen';
export {RecentlyDeletedScreen} from './RecentlyDeletedScreen';
