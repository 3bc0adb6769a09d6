type ChoiceGroupProps<Value> = {
  label: string;
  choices: Record<string, Value>;
  selectedValue?: Value;
  isDisabled?: boolean;
  onSelect: (value: Value) => void;
};

export function ChoiceGroup<Value>({
  label,
  choices,
  selectedValue,
  isDisabled,
  onSelect,
}: ChoiceGroupProps<Value>) {
  return (
    <fieldset disabled={isDisabled}>
      <legend>{label}</legend>
      {Object.entries(choices).map(([name, value]) => (
        <button key={name} aria-pressed={value === selectedValue} onClick={() => onSelect(value)}>
          {name}
        </button>
      ))}
    </fieldset>
  );
}
