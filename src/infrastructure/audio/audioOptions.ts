export const BELL_SOUNDS = ['classic', 'triple', 'gong'] as const;
export type BellSound = (typeof BELL_SOUNDS)[number];

/** `mix` keeps other apps' music playing during a session; `exclusive` stops it. */
export const AUDIO_MIX_MODES = ['mix', 'exclusive'] as const;
export type AudioMixMode = (typeof AUDIO_MIX_MODES)[number];

export type AudioOptions = {
  bell: BellSound;
  audioMixMode: AudioMixMode;
};
