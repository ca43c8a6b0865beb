export type SoundName = 'tick' | 'onTarget' | 'alert';

export interface SoundService {
  play(name: SoundName): void;
}
