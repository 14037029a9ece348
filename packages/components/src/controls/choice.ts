/** What every control that picks one of a few values takes. */
export type ChoiceProps<Value extends string> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value | null;
  onChange: (value: Value) => void;
};
