import type { PropsWithChildren, ReactElement } from 'react';

export function PanelSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}

interface SelectProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Select<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  function selectOption(index: number): void {
    const option = options[index];
    if (option) onChange(option.value);
  }

  return (
    <label className="row">
      {label}
      <select value={value} onChange={({ target }) => selectOption(target.selectedIndex)}>
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}
