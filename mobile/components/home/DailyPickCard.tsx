import type { Sake } from '@kikicho/domain';
import { StyleSheet, View } from 'react-native';
import { SakePhoto } from '@/components/sake/SakePhoto';
import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { layout } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';

export function DailyPickCard({ sake, onPress }: { sake: Sake; onPress: () => void }) {
  const { formatText, formatOrigin } = useFormatters();
  return (
    <PressableCard testID="daily-pick" onPress={onPress}>
      <SakePhoto sake={sake} style={styles.photo} />
      <View style={layout.tightColumn}>
        <AppText variant="heading" color="accent">
          {formatText(sake.name)}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatOrigin(sake)}
        </AppText>
        <AppText variant="secondary">{formatText(sake.description)}</AppText>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 9 / 8 } });
