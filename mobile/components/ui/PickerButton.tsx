import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { layout } from '@/constants/layout';
import { AppText } from './AppText';
import { type FieldProps, getInputStyle } from './Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface PickerButtonProps extends FieldProps {
  valueText: string | null | undefined;
  icon: IconName;
  onOpen: () => void;
}

/** Looks like a text input and opens a picker. */
export function PickerButton({ valueText, icon, onOpen, ...fieldProps }: PickerButtonProps) {
  const { t } = useTranslation();
  const text = valueText ?? t('common.notSet');

  function openPicker(): void {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <Touchable
      aria-label={`${fieldProps.label}: ${text}`}
      onPress={openPicker}
      style={[layout.row, layout.grow, layout.shrink, getInputStyle(fieldProps)]}
    >
      <AppText color={valueText ? 'text' : 'muted'} style={layout.fill}>
        {text}
      </AppText>
      <Icon name={icon} color="muted" />
    </Touchable>
  );
}
