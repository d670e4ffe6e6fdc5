import type { Sake } from '@kikicho/domain';
import type { ReactNode } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { MediaRow } from '@/components/ui/MediaRow';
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
  return (
    <MediaRow picture={<SakePhoto sake={sake} photoId={photoId} style={photoStyle} />}>
      <AppText variant="name">{formatText(sake.name)}</AppText>
      <AppText variant="caption" color="muted">
        {formatOrigin(sake)}
      </AppText>
      {children}
    </MediaRow>
  );
}
