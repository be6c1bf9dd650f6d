type ToggleFieldProps = {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
};

export function ToggleField({ label, isOn, onChange }: ToggleFieldProps) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

type SelectFieldProps<Value extends string> = {
  label: string;
  value: Value;
  optionLabels: Record<Value, string>;
  onChange(value: Value): void;
};

export function SelectField<Value extends string>({
  label,
  value,
  optionLabels,
  onChange,
}: SelectFieldProps<Value>) {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {Object.entries<string>(optionLabels).map(([option, optionLabel]) => (
          <option key={option} value={option}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
