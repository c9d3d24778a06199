import type { ReactNode } from 'react';

interface InputProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export interface TextInputProps extends InputProps {
  type?: 'text' | 'password';
  placeholder?: string;
  onEnter?(): void;
}

export function TextInput({
  label,
  type = 'text',
  onChange,
  onEnter,
  ...props
}: TextInputProps): ReactNode {
  return (
    <input
      {...props}
      type={type}
      className="input"
      aria-label={label}
      onChange={(event) => onChange(event.target.value)}
      onKeyDown={(event) => event.key === 'Enter' && onEnter?.()}
    />
  );
}

export function Dropdown({
  label,
  value,
  options,
  onChange,
}: InputProps & { options: { value: string; label: string }[] }): ReactNode {
  return (
    <select
      className="input"
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
    >
      {options.map((option) => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </select>
  );
}

/** Puts a visible label above an input, and its error below. */
export function Field({
  label,
  errorMessage,
  children,
}: {
  label: string;
  errorMessage?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <div className="field">
      <div className="field-label">{label}</div>
      {children}
      {errorMessage && (
        <div role="alert" className="field-error">
          {errorMessage}
        </div>
      )}
    </div>
  );
}
