import type { Review } from '@kikicho/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SakeSummary } from '@/components/sake/SakeSummary';
import { RatingLine } from '@/components/tasting/RatingLine';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { layout } from '@/constants/layout';
import { spacing } from '@/constants/theme';
import { useOverlays } from '@/context/OverlayProvider';
import { useAction } from '@/hooks/useAction';
import { useReviewReport } from '@/hooks/useDiscovery';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';

interface ReviewCardProps {
  review: Review;
  /** Shows the reviewed sake and makes the card open it. */
  onOpenSake?: () => void;
}

export function ReviewCard({ review, onOpenSake }: ReviewCardProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { showDialog, showSnackbar } = useOverlays();
  const reportReview = useReviewReport();
  const [sendReport] = useAction(async () => {
    await reportReview(review.id);
    showSnackbar({ message: t('community.reported') });
  });

  function confirmReport(): void {
    showDialog({
      title: t('community.reportTitle'),
      message: t('community.reportMessage'),
      cancelLabel: t('common.cancel'),
      destructiveAction: { label: t('community.report'), onPress: sendReport },
    });
  }

  const rating = <RatingLine rating={review.rating} />;
  const notes = review.notes !== '' && <AppText>{review.notes}</AppText>;
  return (
    <Card testID="review" style={styles.card}>
      {onOpenSake ? (
        <Touchable onPress={onOpenSake} style={layout.column}>
          <SakeSummary sake={review.sake}>{rating}</SakeSummary>
          {notes}
        </Touchable>
      ) : (
        <View style={layout.tightColumn}>
          {rating}
          {notes}
        </View>
      )}
      <View style={layout.row}>
        <AppText variant="caption" color="muted" style={layout.fill}>
          {joinDetails([
            review.displayName || t('community.anonymous'),
            formatTimestamp(review.createdAt),
          ])}
        </AppText>
        <IconButton
          icon="flag-outline"
          size="sm"
          color="muted"
          label={t('community.report')}
          onPress={confirmReport}
          style={styles.reportButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  reportButton: { marginRight: -spacing.md },
});
