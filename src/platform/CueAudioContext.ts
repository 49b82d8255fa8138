// The subset of the Web Audio API that cues use. Browsers and react-native-audio-api both implement it.

export interface CueAudioBuffer {
  copyToChannel(samples: Float32Array<ArrayBuffer>, channelIndex: number): void;
}

interface CueAudioNode {
  connect(destination: CueAudioNode): unknown;
}

export interface CueGainNode extends CueAudioNode {
  readonly gain: {value: number};
}

interface CueSourceNode extends CueAudioNode {
  buffer: CueAudioBuffer | null;
  start(startTimeS: number): void;
  stop(): void;
}

export interface CueAudioContext {
  readonly state: string;
  /** The audio clock, in seconds. */
  readonly currentTime: number;
  readonly sampleRate: number;
  readonly destination: CueAudioNode;
  createBuffer(channelCount: number, frameCount: number, sampleRate: number): CueAudioBuffer;
  createBufferSource(): CueSourceNode;
  createGain(): CueGainNode;
  resume(): Promise<void>;
  close(): Promise<void>;
}
