interface ToggleProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function Toggle({ label, on, onChange }: ToggleProps) {
  return (
    <button className="row" role="switch" aria-checked={on} onClick={() => onChange(!on)}>
      {label}
      <span className="toggle" />
    </button>
  );
}
