import type { TastingFields } from '@kikicho/domain';
import { useTranslation } from 'react-i18next';
import { DraftSummary } from '@/components/journal/DraftSummary';
import { useAddSakeSheet } from '@/components/sake/AddSakeSheet';
import { SakeSummary } from '@/components/sake/SakeSummary';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { useTastingEditor } from '@/hooks/useTastingEditor';
import { goBack, showJournal } from '@/services/navigation';
import type { TastingEditorData } from '@/services/store/editor-data';
import { TastingFormFields } from './TastingFormFields';

export function TastingEditor({ data }: { data: TastingEditorData }) {
  const { t } = useTranslation();
  const openAddSakeSheet = useAddSakeSheet();
  const { form, saveFields, discardChanges } = useTastingEditor(data);
  const { subject, draft } = data;

  const nextGlassAction = {
    label: t('tasting.nextGlass'),
    onSave: (tasting: TastingFields) => saveFields(tasting, { hasNextGlass: true }),
    onExit: () => {
      showJournal('history');
      openAddSakeSheet();
    },
  };

  return (
    <EditorScreen
      title={t(draft ? 'tasting.newTitle' : 'tasting.editTitle')}
      form={form}
      onSave={saveFields}
      onExit={draft ? () => showJournal('history') : goBack}
      onDiscard={discardChanges}
      secondaryAction={draft ? nextGlassAction : undefined}
    >
      {subject ? (
        <SakeSummary sake={subject.sake} photoId={subject.photoId} />
      ) : (
        draft && <DraftSummary draft={draft} />
      )}
      <TastingFormFields form={form} recentTags={data.recentTags} isRewarded={data.isRewarded} />
    </EditorScreen>
  );
}
