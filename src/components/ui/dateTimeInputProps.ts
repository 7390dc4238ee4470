import type { EpochMs } from '../../domain/time';

/** Shared by the phone and browser implementations of `DateTimeInput`. */
export interface DateTimeInputProps {
  label: string;
  value: EpochMs;
  onChange: (value: EpochMs) => void;
  minimum?: EpochMs;
  maximum?: EpochMs;
  isInvalid: boolean;
}
