export type {NtripProfileScreenParams} from './NtripProfileScreen';
export {NtripProfileScreen} from './NtripProfileScreen';
