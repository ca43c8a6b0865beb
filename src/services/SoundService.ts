export interface SoundService {}
