import {
  type Brand,
  buildSakeForm,
  fillFormIdentity,
  getLocalizedBrandName,
  type Sake,
  type SakeFormValues,
} from '@kikicho/domain';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '@/components/ui/MenuRow';
import { useNameSuggestions } from '@/hooks/useSake';
import { SakeOption } from './SakeOption';

interface NameSuggestionsProps {
  query: string;
  values: SakeFormValues;
  onSelect: (values: SakeFormValues) => void;
}

export function NameSuggestions({ query, values, onSelect }: NameSuggestionsProps) {
  const { t } = useTranslation();
  const { sake: sakeMatches = [], brands = [] } = useNameSuggestions(query) ?? {};
  if (sakeMatches.length + brands.length === 0) return null;

  const { barcodes, bottlingDate } = values;
  const selectSake = (sake: Sake) => onSelect({ ...buildSakeForm(sake), barcodes, bottlingDate });
  const selectBrand = (brand: Brand) =>
    onSelect(fillFormIdentity(values, { ...brand, localizedName: getLocalizedBrandName(brand) }));

  return (
    <MenuGroup title={t('sake.suggestions')}>
      {sakeMatches.map((sake) => (
        <SakeOption key={sake.id} name={sake.name} origin={sake} onPress={() => selectSake(sake)} />
      ))}
      {brands.map((brand) => (
        <SakeOption
          key={brand.id}
          name={getLocalizedBrandName(brand)}
          origin={brand}
          onPress={() => selectBrand(brand)}
        />
      ))}
    </MenuGroup>
  );
}
