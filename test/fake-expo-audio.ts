/** A fake of the expo-audio module, which throws on import outside a phone. */
class FakeNativeRecorder {
  isPermitted = true;
  prepareDelayMs = 0;
  isPrepared = false;
  startedAt: number | null = null;
  /** The length of each finished recording, in milliseconds. */
  durations: number[] = [];
  uri: string | null = null;

  reset(): void {
    Object.assign(this, new FakeNativeRecorder());
  }

  async prepareToRecordAsync(options?: object): Promise<void> {
    if (this.isPrepared) throw new Error('The recorder is already prepared.');
    if (this.prepareDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.prepareDelayMs));
    this.isPrepared = true;
    // Like iOS, it reuses one file unless options are passed.
    this.uri = `file:///recording-${options ? this.durations.length : 'shared'}.m4a`;
  }

  record(): void {
    this.startedAt = Date.now();
  }

  getStatus(): { durationMillis: number; metering: number } {
    return { durationMillis: this.startedAt === null ? 0 : Date.now() - this.startedAt, metering: -11 };
  }

  async stop(): Promise<void> {
    if (!this.isPrepared) throw new Error('The recorder is not prepared.');
    this.durations.push(this.getStatus().durationMillis);
    this.isPrepared = false;
    this.startedAt = null;
  }
}

export const fakeMicrophone = new FakeNativeRecorder();

async function getPermission(): Promise<{ granted: boolean; canAskAgain: boolean }> {
  return { granted: fakeMicrophone.isPermitted, canAskAgain: false };
}

export const AudioQuality = { HIGH: 96 };
export const IOSOutputFormat = { MPEG4AAC: 'aac ' };
export const createAudioPlayer = jest.fn();
export const setAudioModeAsync = jest.fn(async () => undefined);
export const getRecordingPermissionsAsync = getPermission;
export const requestRecordingPermissionsAsync = getPermission;
export const useAudioRecorder = (): FakeNativeRecorder => fakeMicrophone;
