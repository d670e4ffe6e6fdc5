import { MenuGroup, MenuRow } from './MenuRow';
import type { ChoiceProps } from './SegmentedControl';
import { Sheet } from './Sheet';

export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }) {
  function selectValue(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <MenuGroup>
        {options.map((option) => (
          <MenuRow
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </MenuGroup>
    </Sheet>
  );
}
