import type { ComponentType, ReactNode } from 'react';
import type { ClockStyle } from '../types/conventions';
import type { Day, Time, Weekday } from '../types/days';

export interface PickerSheetProps {
  title: string;
  onDone(): void;
  onClose(): void;
  children: ReactNode;
}

export interface PickerTriggerProps {
  mode: 'date' | 'time';
  label: string;
  value: Day | Time | undefined;
  /** The value as the field words it. */
  wording: string;
  /** Where the picker opens while there is no value. */
  suggestion: Day | Time;
  min?: Day;
  max?: Day;
  clock: ClockStyle;
  weekStart: Weekday;
  scheme: 'light' | 'dark';
  onChange(value: Day | Time): void;
  /** Holds a picker that has no dialog of its own. */
  PickerSheet: ComponentType<PickerSheetProps>;
  /** The field's face. */
  children: ReactNode;
}

export interface PickerServices {
  /** Makes a field open the platform's date or time picker. */
  PickerTrigger: ComponentType<PickerTriggerProps>;
}
