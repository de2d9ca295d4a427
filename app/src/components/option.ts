/** One choice of a segmented control, tab bar, chip group or option sheet. */
export type Option<Value> = { value: Value; label: string; description?: string };

export type ChoiceProps<Value> = {
  /** The group's accessible name. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function createOptions<Value extends string | number>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}
