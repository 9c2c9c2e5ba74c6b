import type { ReactElement } from 'react';

export interface RadioOption<Value> {
  value: Value;
  label: string;
}

interface RadioGroupProps<Value> {
  legend: string;
  options: RadioOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value>({
  legend,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <fieldset>
      <legend>{legend}</legend>
      {options.map((option) => (
        <label key={option.label}>
          <input
            type="radio"
            name={legend}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          {option.label}
        </label>
      ))}
    </fieldset>
  );
}
