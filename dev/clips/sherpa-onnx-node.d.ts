// The package ships no type declarations.

declare module 'sherpa-onnx-node' {
  interface OfflineStream {
    acceptWaveform(waveform: { sampleRate: number; samples: Float32Array }): void;
  }

  export class OfflineRecognizer {
    constructor(config: { modelConfig: object });
    createStream(): OfflineStream;
    decode(stream: OfflineStream): void;
    /** `timestamps` are in seconds, one per token. */
    getResult(stream: OfflineStream): { tokens: string[]; timestamps: number[] };
  }
}
