import type { IconName } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Shown by `OptionList`. */
  description?: string;
  /** Shown by `SegmentedControl`. */
  count?: number;
}

/** The props of a control that selects one of several options. */
export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  /** The accessible name of the group. */
  label?: string;
}
