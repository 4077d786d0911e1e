export type VoiceOptions = {
  /** A BCP 47 tag, such as `en` or `en-GB`. */
  voiceLang: string;
  /** Added to the normal speech rate of 1. In [-0.3, 0.3]. */
  rateOffset: number;
  /** In [0, 1]. */
  volume: number;
};
