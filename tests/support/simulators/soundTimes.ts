import type { SoundName } from '@/infrastructure/audio/audioService';

import type { SimulatedPhone } from './simulatedPhone';

export function getSoundTimes(phone: SimulatedPhone, name: SoundName): number[] {
  return phone.sounds.filter((sound) => sound.name === name).map((sound) => sound.timeMs);
}
