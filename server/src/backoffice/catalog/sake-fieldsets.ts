import {
  FLAVOR_AXES,
  type FlavorAxis,
  GRADE_NAMES,
  GRADES,
  MAX_DESCRIPTION_LENGTH,
} from '@kikicho/domain';
import {
  BLANK_OPTION,
  buildLocalizedFields,
  type Fieldset,
  PREFECTURE_FIELD,
} from '../forms/fields';
import { formatCount } from '../http/pages';

const GRADE_OPTIONS = GRADES.map((grade) => ({
  value: grade,
  label: `${GRADE_NAMES[grade].en} ${GRADE_NAMES[grade].ja}`,
}));

const AXIS_OPTIONS = ['1', '2', '3', '4', '5'].map((value) => ({ value, label: value }));

const AXIS_TEXTS: Record<FlavorAxis, { label: string; hint: string }> = {
  aroma: { label: 'Aroma', hint: '1 subtle, 5 fragrant' },
  sweetness: { label: 'Sweetness', hint: '1 dry, 5 sweet' },
  acidity: { label: 'Acidity', hint: '1 soft, 5 bright' },
  body: { label: 'Body', hint: '1 light, 5 full' },
  cleanness: { label: 'Cleanness', hint: '1 lingering, 5 crisp' },
};

/** The field names are the CSV columns, so that one parser validates both. */
export const SAKE_FIELDSETS: Fieldset[] = [
  {
    legend: 'Name',
    hint: 'At least one language is required. The app shows Japanese where a translation is missing.',
    rows: [
      buildLocalizedFields('name', 'Name'),
      [{ name: 'kana', label: 'Reading in kana', lang: 'ja' }],
    ],
  },
  {
    legend: 'Label',
    rows: [
      [{ name: 'brewery', label: 'Brewery', lang: 'ja', isRequired: true }, PREFECTURE_FIELD],
      [
        { name: 'grade', label: 'Grade', options: [BLANK_OPTION, ...GRADE_OPTIONS] },
        { name: 'polishing_ratio', label: 'Polishing ratio (%)' },
        { name: 'abv', label: 'Alcohol (%)' },
      ],
      [{ name: 'unpasteurized', label: 'Unpasteurized (生酒)', type: 'checkbox' }],
      [
        {
          name: 'barcodes',
          label: 'Barcodes',
          type: 'textarea',
          hint: 'One JAN, EAN or UPC code per line. Each bottle size has its own.',
        },
      ],
    ],
  },
  {
    legend: 'Description',
    hint: `Up to ${formatCount(MAX_DESCRIPTION_LENGTH)} characters each. One language is enough for picks.`,
    rows: [buildLocalizedFields('description', 'Description', 'textarea')],
  },
  {
    legend: 'Flavor',
    hint: 'Set all five or none. With none, picks use the usual flavor of the grade.',
    rows: [
      FLAVOR_AXES.map((axis) => ({
        name: axis,
        ...AXIS_TEXTS[axis],
        options: [BLANK_OPTION, ...AXIS_OPTIONS],
      })),
    ],
  },
];
