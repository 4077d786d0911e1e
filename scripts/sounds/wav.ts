import type { Sound } from './signal.ts';

const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;

/** Encodes `sound` as a 16-bit mono PCM WAV file. */
export function encodeWav({ sampleRateHz, samples }: Sound): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const buffer = Buffer.alloc(HEADER_BYTES + dataBytes);

  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVEfmt ', 8);
  buffer.writeUInt32LE(16, 16); // Format chunk size
  buffer.writeUInt16LE(1, 20); // PCM
  buffer.writeUInt16LE(1, 22); // Channel count
  buffer.writeUInt32LE(sampleRateHz, 24);
  buffer.writeUInt32LE(sampleRateHz * BYTES_PER_SAMPLE, 28); // Byte rate
  buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32); // Block alignment
  buffer.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34); // Bit depth
  buffer.write('data', 36);
  buffer.writeUInt32LE(dataBytes, 40);

  samples.forEach((sample, index) => {
    const byteOffset = HEADER_BYTES + index * BYTES_PER_SAMPLE;
    buffer.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), byteOffset);
  });
  return buffer;
}
