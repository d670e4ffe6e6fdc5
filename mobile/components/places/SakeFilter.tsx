import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SakeOption } from '@/components/sake/SakeOption';
import { Chip } from '@/components/ui/Chip';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/hooks/useFormatters';
import { useCatalogSearch, useSake } from '@/hooks/useSake';

interface SakeFilterProps {
  sakeId: string | undefined;
  onChange: (sakeId: string | undefined) => void;
}

function CatalogSearch({ onChange }: Pick<SakeFilterProps, 'onChange'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useCatalogSearch(query);
  return (
    <>
      <SearchField value={query} onChange={setQuery} />
      <MenuGroup>
        <MenuRow label={t('shops.anySake')} onPress={() => onChange(undefined)} />
        {matches?.map((sake) => (
          <SakeOption
            key={sake.id}
            name={sake.name}
            origin={sake}
            onPress={() => onChange(sake.id)}
          />
        ))}
      </MenuGroup>
    </>
  );
}

export function SakeFilter({ sakeId, onChange }: SakeFilterProps) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const sakeName = formatText(useSake(sakeId).data?.sake.name ?? {});

  function selectSake(selectedId: string | undefined): void {
    setIsOpen(false);
    onChange(selectedId);
  }

  return (
    <>
      <Chip
        icon="chevron-down"
        isSelected={sakeId !== undefined}
        label={sakeName || t(sakeId ? 'shops.thisSake' : 'shops.anySake')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('shops.chooseSake')} onClose={() => setIsOpen(false)}>
          <CatalogSearch onChange={selectSake} />
        </Sheet>
      )}
    </>
  );
}
