/** Writes the SOS notification sound: `npx tsx scripts/generateSosSound.ts`. */
import { writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'assets/sounds/sos_alarm.wav';
const SAMPLE_RATE_HZ = 16_000;
/** iOS plays its default sound in place of one that lasts 30 s or more. */
const DURATION_SECONDS = 20;
const CYCLE_SECONDS = 2;
const TONE_SECONDS = 0.25;
const FADE_SECONDS = 0.01;
/** Six alternating tones, then silence for the rest of the cycle. */
const TONE_FREQUENCIES_HZ = [988, 1319, 988, 1319, 988, 1319];
const PEAK_AMPLITUDE = 30_000;
const BYTES_PER_SAMPLE = 2;

function computeSample(timeSeconds: number): number {
  const cycleSeconds = timeSeconds % CYCLE_SECONDS;
  const frequencyHz = TONE_FREQUENCIES_HZ[Math.floor(cycleSeconds / TONE_SECONDS)];
  if (frequencyHz === undefined) return 0;

  const toneSeconds = cycleSeconds % TONE_SECONDS;
  const gain = Math.min(1, toneSeconds / FADE_SECONDS, (TONE_SECONDS - toneSeconds) / FADE_SECONDS);
  const phase = 2 * Math.PI * frequencyHz * toneSeconds;
  // The third harmonic lies where phone speakers are loudest.
  return Math.round(PEAK_AMPLITUDE * gain * (Math.sin(phase) + Math.sin(3 * phase) / 3));
}

function createWavHeader(dataByteCount: number): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the fmt chunk
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

const sampleCount = SAMPLE_RATE_HZ * DURATION_SECONDS;
const data = Buffer.alloc(sampleCount * BYTES_PER_SAMPLE);
for (let index = 0; index < sampleCount; index++) {
  data.writeInt16LE(computeSample(index / SAMPLE_RATE_HZ), index * BYTES_PER_SAMPLE);
}
writeFileSync(OUTPUT_PATH, Buffer.concat([createWavHeader(data.length), data]));
