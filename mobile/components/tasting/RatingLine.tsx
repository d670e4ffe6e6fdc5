import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Stars } from '@/components/ui/Stars';
import { layout } from '@/constants/layout';

export function RatingLine({ rating }: { rating: number }) {
  return (
    <View style={layout.wrappingRow}>
      <Stars rating={rating} />
      <AppText aria-hidden variant="heading" color="accent" align="right" style={layout.grow}>
        {rating.toFixed(1)}
      </AppText>
    </View>
  );
}
