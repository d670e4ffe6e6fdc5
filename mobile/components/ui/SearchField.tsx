import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/layout';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { BareTextInput } from './TextField';

export function SearchField({
  value,
  onChange,
}: {
  value: string;
  onChange: (query: string) => void;
}) {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, styles.container]}>
      <Icon name="search" color="muted" />
      <BareTextInput
        accessibilityLabel={t('common.search')}
        placeholder={t('common.search')}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          color="muted"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingLeft: spacing.md, borderRadius: radii.button, backgroundColor: colors.panel },
  input: { flex: 1, minHeight: sizes.touchTarget },
});
