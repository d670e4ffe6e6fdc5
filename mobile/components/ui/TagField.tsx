import { collectTags, normalizeSearchText, type TagInput } from '@kikicho/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '@/constants/layout';
import { Chip } from './Chip';
import { Field, type FieldProps, getInputStyle } from './Field';
import { BareTextInput } from './TextField';

const MAX_SUGGESTION_COUNT = 6;

interface TagFieldProps extends FieldProps {
  value: TagInput;
  suggestions: string[];
  placeholder: string;
  onChange: (value: TagInput) => void;
}

export function TagField({
  value,
  suggestions,
  placeholder,
  onChange,
  ...fieldProps
}: TagFieldProps) {
  const { t } = useTranslation();
  const { tags, pendingText } = value;
  const offeredTags = suggestions
    .filter(
      (tag) =>
        !tags.includes(tag) && normalizeSearchText(tag).includes(normalizeSearchText(pendingText)),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
  const addTag = (tag: string) =>
    onChange({ tags: collectTags({ tags, pendingText: tag }), pendingText: '' });
  const removeTag = (tag: string) =>
    onChange({ pendingText, tags: tags.filter((other) => other !== tag) });

  return (
    <Field {...fieldProps}>
      <BareTextInput
        accessibilityLabel={fieldProps.label}
        placeholder={placeholder}
        enterKeyHint="done"
        submitBehavior={pendingText ? 'submit' : 'blurAndSubmit'}
        value={pendingText}
        onChangeText={(text) => onChange({ tags, pendingText: text })}
        onSubmitEditing={() => addTag(pendingText)}
        style={getInputStyle(fieldProps)}
      />
      {tags.length + offeredTags.length > 0 && (
        <View style={layout.wrappingRow}>
          {tags.map((tag) => (
            <Chip
              key={tag}
              isSelected
              label={tag}
              icon="close"
              aria-label={t('common.removeItem', { item: tag })}
              onPress={() => removeTag(tag)}
            />
          ))}
          {offeredTags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              icon="add"
              aria-label={t('common.addItem', { item: tag })}
              onPress={() => addTag(tag)}
            />
          ))}
        </View>
      )}
    </Field>
  );
}
