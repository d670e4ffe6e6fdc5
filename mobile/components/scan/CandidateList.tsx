import type { LabelIdentity } from '@kikicho/domain';
import { SakeOption } from '@/components/sake/SakeOption';
import { MenuGroup } from '@/components/ui/MenuRow';

interface CandidateListProps {
  title: string;
  candidates: LabelIdentity[];
  onSelect: (candidate: LabelIdentity) => void;
}

export function CandidateList({ title, candidates, onSelect }: CandidateListProps) {
  if (candidates.length === 0) return null;
  return (
    <MenuGroup title={title}>
      {candidates.map((candidate, index) => (
        <SakeOption
          key={index}
          name={candidate.localizedName ?? { ja: candidate.name ?? '' }}
          origin={candidate}
          onPress={() => onSelect(candidate)}
        />
      ))}
    </MenuGroup>
  );
}
