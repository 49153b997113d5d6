import type { ReactNode } from 'react';

import { Icon, type IconName } from '../drawn/Icon';

interface DrawerProps {
  icon: IconName;
  color: string;
  title: string;
  /** How things stand, shown while the drawer is shut too. */
  status: string;
  children: ReactNode;
}

export function Drawer({ icon, color, title, status, children }: DrawerProps) {
  return (
    <details name="drawer">
      <summary>
        <span className="badge" style={{ background: color }}>
          <Icon name={icon} size={15} />
        </span>
        {title}
        <small>{status}</small>
        <Icon name="chevron-forward" size={14} />
      </summary>
      {children}
    </details>
  );
}

interface ChoiceProps<Value extends string> {
  label: string;
  value: Value;
  /** Each value's name. */
  options: Partial<Record<Value, string>>;
  onChange: (value: Value) => void;
}

export function Choice<Value extends string>({ label, value, options, onChange }: ChoiceProps<Value>) {
  return (
    <label className="row">
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {(Object.keys(options) as Value[]).map((option) => (
          <option key={option} value={option} label={options[option]} />
        ))}
      </select>
    </label>
  );
}

interface ActionProps {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

export function ActionRow({ label, disabled, onPress }: ActionProps) {
  return (
    <button className="row action" disabled={disabled} onClick={() => onPress()}>
      {label}
    </button>
  );
}

interface KeyProps extends ActionProps {
  icon?: IconName;
}

export function Key({ icon, label, disabled, onPress }: KeyProps) {
  return (
    <button className="filled glass key" disabled={disabled} onClick={() => onPress()}>
      {icon && <Icon name={icon} />}
      {label}
    </button>
  );
}
