import { type Locale, PREFECTURES } from '@kikicho/domain';

export interface Field {
  name: string;
  label: string;
  /** A text input by default, or a select when `options` is set. */
  type?: 'textarea' | 'checkbox' | 'date';
  options?: { value: string; label: string }[];
  hint?: string;
  isRequired?: boolean;
  /** The language of the value, which selects the font. */
  lang?: Locale;
}

/** Each inner array is one row of equally wide fields. */
export interface Fieldset {
  legend: string;
  hint?: string;
  rows: Field[][];
}

export const BLANK_OPTION = { value: '', label: 'Not set' };

export const PREFECTURE_FIELD: Field = {
  name: 'prefecture',
  label: 'Prefecture',
  options: [
    BLANK_OPTION,
    ...PREFECTURES.map(({ name }) => ({ value: name.en, label: `${name.en} ${name.ja}` })),
  ],
};

/** Returns the fields that `parseLocalizedCells` reads. */
export function buildLocalizedFields(name: string, label: string, type?: Field['type']): Field[] {
  return [
    { name: `${name}_ja`, label: `${label} in Japanese`, lang: 'ja', type },
    { name: `${name}_en`, label: `${label} in English`, lang: 'en', type },
    { name: `${name}_ko`, label: `${label} in Korean`, lang: 'ko', type },
  ];
}
