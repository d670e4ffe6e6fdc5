import { useState } from 'react';
import { Field, type FieldProps } from './Field';
import { OptionSheet } from './OptionSheet';
import { PickerButton } from './PickerButton';
import type { ChoiceProps } from './SegmentedControl';

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & ChoiceProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value === null ? null : options.find((option) => option.value === value)?.label;
  return (
    <Field {...fieldProps}>
      <PickerButton
        {...fieldProps}
        icon="chevron-down"
        valueText={valueText}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
