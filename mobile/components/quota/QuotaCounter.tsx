import { FREE_SCANS_PER_MONTH, splitRemainingScans } from '@kikicho/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { layout } from '@/constants/layout';
import { spacing } from '@/constants/theme';
import { useQuota } from '@/hooks/useQuota';
import { QuotaSheet } from './QuotaSheet';

export function QuotaCounter() {
  const { t } = useTranslation();
  const quota = useQuota();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!quota) return null;

  const { free, earned } = splitRemainingScans(quota);
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={[layout.row, styles.counter]}>
        <AppText variant="figure" color="accent">
          {String(quota.remaining)}
        </AppText>
        <View style={layout.fill}>
          <AppText variant="label">{t('quota.scansLeft')}</AppText>
          <AppText variant="caption" color="muted">
            {t(earned > 0 ? 'quota.summaryWithEarned' : 'quota.summary', {
              free,
              earned,
              limit: FREE_SCANS_PER_MONTH,
            })}
          </AppText>
        </View>
        <Icon name="chevron-forward" color="muted" />
      </Touchable>
      {isSheetOpen && <QuotaSheet quota={quota} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ counter: { gap: spacing.md, paddingHorizontal: spacing.xs } });
