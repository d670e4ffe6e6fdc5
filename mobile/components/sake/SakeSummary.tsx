import type { Sake } from '@kikicho/domain';
import type { ReactNode } from 'react';
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { layout } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { SakePhoto } from './SakePhoto';

interface SakeSummaryProps {
  sake: Sake;
  photoId?: string | null;
  photoStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A thumbnail beside the name and origin, with `children` below them. */
export function SakeSummary({ sake, photoId, photoStyle, children }: SakeSummaryProps) {
  const { formatText, formatOrigin } = useFormatters();
  // Beside the photo, large text would leave too little width for a long word.
  const isStacked = useWindowDimensions().fontScale > 1.5;
  return (
    <View style={isStacked ? layout.column : layout.topRow}>
      <SakePhoto sake={sake} photoId={photoId} style={photoStyle} />
      <View style={[layout.tightColumn, !isStacked && layout.fill]}>
        <AppText variant="name">{formatText(sake.name)}</AppText>
        <AppText variant="caption" color="muted">
          {formatOrigin(sake)}
        </AppText>
        {children}
      </View>
    </View>
  );
}
