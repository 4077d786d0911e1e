import bellClassic from '@/assets/sounds/bell-classic.wav';
import bellGong from '@/assets/sounds/bell-gong.wav';
import bellTriple from '@/assets/sounds/bell-triple.wav';
import clap from '@/assets/sounds/clap.wav';
import clock from '@/assets/sounds/clock.wav';
import whistle from '@/assets/sounds/whistle.wav';

import type { BellSound } from './audioOptions';

export const BELL_SOURCES: Record<BellSound, number> = {
  classic: bellClassic,
  triple: bellTriple,
  gong: bellGong,
};
export const CLAP_SOURCE = clap;
export const WHISTLE_SOURCE = whistle;
export const CLOCK_SOURCE = clock;
