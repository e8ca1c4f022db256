interface ChoiceProps<Value> {
  label: string;
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Choice<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const names = Object.keys(options);
  return (
    <label>
      {label}
      <select
        value={names.find(name => options[name] === value)}
        onChange={event => onChange(options[event.target.value]!)}>
        {names.map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}
