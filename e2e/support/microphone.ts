import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';

const WAV_HEADER_BYTES = 44;
const BYTES_PER_MILLISECOND = 32;
/** Chromium starts to read the file a moment before the recorder starts. */
const LEADING_SILENCE_MS = 900;

/** The WAV file that Chromium reads, from its start, each time the page opens the microphone. */
export class Microphone {
  constructor(readonly file: string) {}

  /** Loads `text` as synthesized speech, and resolves to its duration in milliseconds. */
  async loadSpeech(text: string): Promise<number> {
    await promisify(execFile)('flite', ['-voice', 'rms', '-t', text, '-o', this.file]);
    const speech = readFileSync(this.file);
    const silence = Buffer.alloc(LEADING_SILENCE_MS * BYTES_PER_MILLISECOND);
    const wav = Buffer.concat([
      speech.subarray(0, WAV_HEADER_BYTES),
      silence,
      speech.subarray(WAV_HEADER_BYTES),
    ]);
    wav.writeUInt32LE(wav.length - 8, 4);
    wav.writeUInt32LE(wav.length - WAV_HEADER_BYTES, WAV_HEADER_BYTES - 4);
    writeFileSync(this.file, wav);
    return (wav.length - WAV_HEADER_BYTES) / BYTES_PER_MILLISECOND;
  }
}
