import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { layout } from '@/constants/layout';

const RANKING_LENGTH = 3;

interface ShareRankingProps<Key> {
  title: string;
  /** In descending order. */
  shares: Map<Key, number>;
  formatKey: (key: Key) => string;
}

export function ShareRanking<Key extends string | number>({
  title,
  shares,
  formatKey,
}: ShareRankingProps<Key>) {
  if (shares.size === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {[...shares].slice(0, RANKING_LENGTH).map(([key, share]) => (
          <View key={key} accessible style={layout.tightColumn}>
            <View style={layout.row}>
              <AppText style={layout.fill}>{formatKey(key)}</AppText>
              <AppText variant="name" color="accent">{`${Math.round(share * 100)}%`}</AppText>
            </View>
            <ProgressBar fraction={share} />
          </View>
        ))}
      </Card>
    </Section>
  );
}
