import { writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'assets/sounds/bell.wav';
const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const DURATION_SECONDS = 4;
const ATTACK_SECONDS = 0.012;
const RELEASE_SECONDS = 1;
const FUNDAMENTAL_HZ = 587.33;

/** The near-unison pair beats slowly, as a struck bowl does. The amplitudes sum to less than 1. */
const PARTIALS = [
  { frequencyRatio: 0.5, amplitude: 0.08, decaySeconds: 1.6 },
  { frequencyRatio: 1, amplitude: 0.34, decaySeconds: 1.2 },
  { frequencyRatio: 1.003, amplitude: 0.12, decaySeconds: 1.3 },
  { frequencyRatio: 2, amplitude: 0.1, decaySeconds: 0.6 },
  { frequencyRatio: 2.76, amplitude: 0.06, decaySeconds: 0.35 },
  { frequencyRatio: 5.4, amplitude: 0.02, decaySeconds: 0.12 },
];

function synthesizeSample(seconds: number): number {
  const envelope = Math.min(
    1,
    seconds / ATTACK_SECONDS,
    (DURATION_SECONDS - seconds) / RELEASE_SECONDS,
  );
  let sample = 0;
  for (const { frequencyRatio, amplitude, decaySeconds } of PARTIALS) {
    const phase = 2 * Math.PI * FUNDAMENTAL_HZ * frequencyRatio * seconds;
    sample += amplitude * Math.exp(-seconds / decaySeconds) * Math.sin(phase);
  }
  return envelope * sample;
}

/** Returns the 44-byte header of a mono, 16-bit PCM file. */
function createWavHeader(dataByteCount: number): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

const samples = Int16Array.from(
  { length: SAMPLE_RATE * DURATION_SECONDS },
  (_, index) => synthesizeSample(index / SAMPLE_RATE) * 0x7fff,
);
writeFileSync(
  OUTPUT_PATH,
  Buffer.concat([createWavHeader(samples.byteLength), Buffer.from(samples.buffer)]),
);
