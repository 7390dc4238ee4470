import {
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type AudioRecorder,
  type PermissionStatus,
  type RecordingOptions,
} from 'expo-audio';
import { AppState } from 'react-native';

import { SILENCE_DB, type Take } from '../domain/takes';

export type MicrophonePermission = `${PermissionStatus}`;

export type StopReason = 'user' | 'limit' | 'interruption';

export interface MeterReading {
  durationMs: number;
  levelDb: number;
}

export interface RecordingResult extends Take {
  stopReason: StopReason;
}

interface RecordOptions {
  maxDurationMs: number;
  /** Aborting it stops the recording and keeps the audio. */
  stopSignal: AbortSignal;
  onMeter(reading: MeterReading): void;
}

const METER_INTERVAL_MS = 100;

/** Mono AAC at the scorer's sample rate: about 1.2 MB for five minutes. */
const SPEECH_RECORDING_OPTIONS: RecordingOptions = {
  extension: '.m4a',
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  // No `bitsPerSecond`: MediaRecorder gives audio only a tenth of it. `bitRate` applies instead.
  web: { mimeType: 'audio/webm' },
};

export async function getMicrophonePermission(): Promise<MicrophonePermission> {
  return (await getRecordingPermissionsAsync()).status;
}

export async function requestMicrophonePermission(): Promise<MicrophonePermission> {
  return (await requestRecordingPermissionsAsync()).status;
}

/** Returns a native recorder for `recordSpeech`. It is released on unmount. */
export function useSpeechRecorder(): AudioRecorder {
  return useAudioRecorder(SPEECH_RECORDING_OPTIONS);
}

/** Records until `stopSignal` aborts, `maxDurationMs` is reached or the system interrupts. */
export async function recordSpeech(
  recorder: AudioRecorder,
  options: RecordOptions,
): Promise<RecordingResult> {
  await setRecordingAllowed(true);
  try {
    await startRecorder(recorder);
    const measurements = await meterUntilStop(recorder, options);
    // After a media services reset, iOS points `recorder.uri` at a new, empty file.
    const { mediaServicesDidReset } = recorder.getStatus();
    await recorder.stop();
    if (mediaServicesDidReset || !recorder.uri) throw new Error('The recorder produced no audio file.');
    return { ...measurements, uri: recorder.uri };
  } finally {
    await setRecordingAllowed(false);
  }
}

async function startRecorder(recorder: AudioRecorder): Promise<void> {
  // Without the options argument, iOS reuses the previous recording's path.
  await recorder.prepareToRecordAsync(SPEECH_RECORDING_OPTIONS);
  try {
    recorder.record();
  } catch (error) {
    // Android throws while the microphone is busy, and rejects every later prepare until `stop` resets it.
    await recorder.stop();
    throw error;
  }
}

/** While `allowsRecording` is true, iOS can route playback to the earpiece. */
function setRecordingAllowed(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });
}

/**
 * expo-audio pauses the recorder for a call or in the background. A paused .m4a has no index and is
 * unreadable if the process is killed, so an interruption ends the recording instead.
 */
function meterUntilStop(
  recorder: AudioRecorder,
  { maxDurationMs, stopSignal, onMeter }: RecordOptions,
): Promise<Omit<RecordingResult, 'uri'>> {
  return new Promise((resolve) => {
    let durationMs = 0;
    let peakDb = SILENCE_DB;

    const meterTimer = setInterval(() => {
      const { isRecording, durationMillis, metering = SILENCE_DB } = recorder.getStatus();
      if (!isRecording) return finishMetering('interruption');
      durationMs = Math.min(durationMillis, maxDurationMs);
      peakDb = Math.max(peakDb, metering);
      onMeter({ durationMs, levelDb: metering });
      if (durationMs === maxDurationMs) finishMetering('limit');
    }, METER_INTERVAL_MS);

    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') finishMetering('interruption');
    });

    function finishMetering(stopReason: StopReason): void {
      clearInterval(meterTimer);
      appStateSubscription.remove();
      resolve({ durationMs, peakDb, stopReason });
    }

    if (stopSignal.aborted) finishMetering('user');
    stopSignal.addEventListener('abort', () => finishMetering('user'));
  });
}
