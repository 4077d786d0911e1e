import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  synthesizeClap,
  synthesizeClassicBell,
  synthesizeClock,
  synthesizeGong,
  synthesizeTripleBell,
  synthesizeWhistle,
} from './sounds/sounds.ts';
import { encodeWav } from './sounds/wav.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../assets/sounds');

const SOUND_BY_FILE_NAME = {
  'bell-classic.wav': synthesizeClassicBell(),
  'bell-triple.wav': synthesizeTripleBell(),
  'bell-gong.wav': synthesizeGong(),
  'clap.wav': synthesizeClap(),
  'whistle.wav': synthesizeWhistle(),
  'clock.wav': synthesizeClock(),
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, sound] of Object.entries(SOUND_BY_FILE_NAME)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), encodeWav(sound));
  console.log(`Wrote assets/sounds/${fileName}`);
}
