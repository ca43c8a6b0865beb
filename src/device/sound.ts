import {Image} from 'react-native';
import Sound from 'react-native-sound';

import type {SoundName, SoundService} from '@/services/SoundService';

const SOUND_ASSETS: Record<SoundName, number> = {
  tick: require('../assets/sounds/tick.wav'),
  onTarget: require('../assets/sounds/on_target.wav'),
  alert: require('../assets/sounds/alert.wav'),
};

export function createSoundService(): SoundService {
  const sounds = new Map<SoundName, Sound>();
  return {
    play(name) {
      const loadedSound = sounds.get(name);
      if (loadedSound) {
        loadedSound.play();
        return;
      }
      // Playback sounds through the iOS silent switch; the second argument leaves other audio playing.
      Sound.setCategory('Playback', true);
      // The URI is a raw resource name on Android, a file URL on iOS and a Metro URL in a debug build.
      const {uri} = Image.resolveAssetSource(SOUND_ASSETS[name]);
      const sound = new Sound(uri, '', error => {
        if (error) {
          console.warn(`Sound ${name} failed to load from ${uri}`, error);
        } else {
          sound.play();
        }
      });
      sounds.set(name, sound);
    },
  };
}
