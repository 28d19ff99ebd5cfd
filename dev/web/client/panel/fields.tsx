import type { ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => unknown;
}

export function SwitchField({ label, value, onChange }: FieldProps<boolean>) {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SelectFieldProps<Value> extends FieldProps<Value> {
  options: readonly Value[];
  formatOption: (option: Value) => string;
}

export function SelectField<Value>({
  label,
  value,
  options,
  formatOption,
  onChange,
}: SelectFieldProps<Value>) {
  // A scenario may have set a value that the panel does not offer.
  const allOptions = options.includes(value) ? options : [...options, value];
  return (
    <label className="field">
      {label}
      <select
        value={allOptions.indexOf(value)}
        onChange={(event) => onChange(allOptions[event.target.selectedIndex] as Value)}
      >
        {allOptions.map((option, index) => (
          <option key={index} value={index}>
            {formatOption(option)}
          </option>
        ))}
      </select>
    </label>
  );
}

export function DirectoryField({ label, directory }: { label: string; directory: string }) {
  return (
    <div className="directory">
      {label}
      <code>{directory}</code>
    </div>
  );
}
