import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { recordSpeech, useSpeechRecorder, type MeterReading, type StopReason } from '../device/recorder';
import type { Assignment } from '../domain/assignments';
import { SILENCE_DB, type TakeDefect } from '../domain/takes';
import { createStore, type ReadableStore } from '../services/store';
import { saveTake } from '../services/workService';
import { useMicrophonePermission, type MicrophoneAccess } from './useMicrophonePermission';

/** Submit takes the position of Stop, so it appears only after a double tap on Stop has ended. */
const DOUBLE_TAP_GUARD_MS = 500;

/** How the last recording ended, when the parent must be told. */
export type TakeOutcome = Exclude<StopReason, 'user'> | TakeDefect | 'failed';

export interface TakeRecorder {
  microphone: MicrophoneAccess;
  phase: 'idle' | 'starting' | 'recording' | 'saving';
  maxDurationMs: number;
  /** A store, so that ten readings a second re-render only the meter. */
  meterStore: ReadableStore<MeterReading>;
  outcome: TakeOutcome | null;
  startRecording: () => void;
  stopRecording: () => void;
}

interface RunningTake {
  stopController: AbortController;
  completion: Promise<void>;
}

interface TakeRecorderOptions {
  /** True while a discard confirmation on the same screen decides whether the screen closes. */
  hasUnsavedInput?: boolean;
}

/** Records takes into the assignment's draft. Leaving the screen stops the recording and keeps it. */
export function useTakeRecorder(
  assignment: Assignment,
  maxDurationMs: number,
  { hasUnsavedInput = false }: TakeRecorderOptions = {},
): TakeRecorder {
  const navigation = useNavigation();
  const recorder = useSpeechRecorder();
  const microphone = useMicrophonePermission();
  const [meterStore] = useState(() => createStore<MeterReading>({ durationMs: 0, levelDb: SILENCE_DB }));
  const [phase, setPhase] = useState<TakeRecorder['phase']>('idle');
  const [outcome, setOutcome] = useState<TakeOutcome | null>(null);
  const runningTake = useRef<RunningTake | null>(null);

  function handleMeter(reading: MeterReading): void {
    meterStore.set(reading);
    setPhase('recording');
  }

  async function recordTake(stopSignal: AbortSignal): Promise<TakeOutcome | null> {
    if (!(await microphone.requestAccess())) return null;
    const take = await recordSpeech(recorder, { maxDurationMs, stopSignal, onMeter: handleMeter });
    setPhase('saving');
    const defect = await saveTake(assignment, take);
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_GUARD_MS));
    return defect ?? (take.stopReason === 'user' ? null : take.stopReason);
  }

  function finishTake(nextOutcome: TakeOutcome | null): void {
    runningTake.current = null;
    setOutcome(nextOutcome);
    setPhase('idle');
  }

  function startRecording(): void {
    if (runningTake.current) return;
    setOutcome(null);
    setPhase('starting');
    const stopController = new AbortController();
    const completion = recordTake(stopController.signal).then(finishTake, (error: unknown) => {
      console.info('Recording failed', error);
      finishTake('failed');
    });
    runningTake.current = { stopController, completion };
  }

  usePreventRemove(phase !== 'idle', async ({ data }) => {
    runningTake.current?.stopController.abort();
    await runningTake.current?.completion;
    if (!hasUnsavedInput) navigation.dispatch(data.action);
  });

  useEffect(() => {
    const abortTake = () => runningTake.current?.stopController.abort();
    const unsubscribe = navigation.addListener('blur', abortTake);
    return () => {
      unsubscribe();
      abortTake();
    };
  }, [navigation]);

  const stopRecording = () => runningTake.current?.stopController.abort();
  return { microphone, phase, maxDurationMs, meterStore, outcome, startRecording, stopRecording };
}
