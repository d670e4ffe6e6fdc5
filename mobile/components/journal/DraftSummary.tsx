import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SakePhoto } from '@/components/sake/SakePhoto';
import { AppText } from '@/components/ui/AppText';
import { Stars } from '@/components/ui/Stars';
import { layout } from '@/constants/layout';
import { sizes, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useSake } from '@/hooks/useSake';
import type { Draft } from '@/services/store/drafts';

export function DraftSummary({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const subject = useSake(draft.sakeId).data;
  const { sakeForm, tasting } = draft;
  const name =
    sakeForm?.typedName ?? formatText(subject?.sake.name ?? sakeForm?.prefilledName ?? {});
  const isUnread = !draft.sakeId && !sakeForm;
  return (
    <View style={layout.topRow}>
      <SakePhoto sake={subject?.sake} photoId={draft.photoId ?? subject?.photoId} />
      <View style={styles.text}>
        <AppText variant="name">
          {name || t(isUnread ? 'drafts.unreadLabel' : 'drafts.unnamed')}
        </AppText>
        {tasting?.rating ? <Stars rating={tasting.rating} /> : null}
        <AppText variant="caption" color="caution">
          {t(isUnread ? 'drafts.readLater' : 'drafts.tapToFinish')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xs, paddingRight: sizes.touchTarget - spacing.card },
});
