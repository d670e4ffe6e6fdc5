import { useTranslation } from 'react-i18next';
import { SakePhoto } from '@/components/sake/SakePhoto';
import { AppText } from '@/components/ui/AppText';
import { Stars } from '@/components/ui/Stars';
import { MediaRow } from '@/components/ui/MediaRow';
import { MENU_BUTTON_CLEARANCE } from '@/components/ui/SwipeCard';
import { useFormatters } from '@/hooks/useFormatters';
import { useSake } from '@/hooks/useSake';
import type { Draft } from '@/services/store/drafts';

export function DraftSummary({
  draft,
  hasTapHint = false,
}: {
  draft: Draft;
  hasTapHint?: boolean;
}) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const subject = useSake(draft.sakeId).data;
  const { sakeForm, tasting } = draft;
  const name =
    sakeForm?.typedName ?? formatText(subject?.sake.name ?? sakeForm?.prefilledName ?? {});
  const isUnread = !draft.sakeId && !sakeForm;
  return (
    <MediaRow
      picture={<SakePhoto sake={subject?.sake} photoId={draft.photoId ?? subject?.photoId} />}
    >
      <AppText variant="name">
        {name || t(isUnread ? 'drafts.unreadLabel' : 'drafts.unnamed')}
      </AppText>
      {tasting?.rating ? <Stars rating={tasting.rating} /> : null}
      {hasTapHint && (
        <AppText variant="caption" color="caution" style={MENU_BUTTON_CLEARANCE}>
          {t(isUnread ? 'drafts.readLater' : 'drafts.tapToFinish')}
        </AppText>
      )}
    </MediaRow>
  );
}
