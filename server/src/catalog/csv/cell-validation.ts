import type { z } from 'zod';

/** Cell text by column. An absent column reads as a blank cell. */
export type Cells<Column extends string> = Partial<Record<Column, string>>;

export interface CellError<Column extends string> {
  column: Column;
  message: string;
}

export type CellsResult<Column extends string, Value> =
  { success: true; value: Value } | { success: false; errors: CellError<Column>[] };

export interface ColumnRule {
  /** The dotted path of the schema field that the column fills. */
  path: string;
  /** Explains why the schema rejected `text`, the trimmed cell. */
  describeError: (text: string) => string;
}

export function createTextRule(path: string, maxLength: number): ColumnRule {
  return {
    path,
    describeError: (text) =>
      text.length > maxLength
        ? `This text is longer than ${maxLength} characters.`
        : 'A value is required.',
  };
}

/** `expectation` completes the sentence `"text" is not …`. */
export function createValueRule(path: string, expectation: string): ColumnRule {
  return {
    path,
    describeError: (text) =>
      text === '' ? `A value is required: ${expectation}.` : `"${text}" is not ${expectation}.`,
  };
}

export const PREFECTURE_RULE = createValueRule(
  'prefectureCode',
  'a prefecture name (Niigata, 新潟県, 니가타현) or a code from 1 to 47',
);

/** Returns one error for each column whose field has an issue. */
export function collectCellErrors<Column extends string>(
  error: z.ZodError,
  cells: Cells<Column>,
  rules: Record<Column, ColumnRule>,
): CellError<Column>[] {
  const invalidPaths = new Set(
    error.issues.map(({ path }) => path.filter((key) => typeof key === 'string').join('.')),
  );
  return (Object.keys(rules) as Column[])
    .filter((column) => invalidPaths.has(rules[column].path))
    .map((column) => ({
      column,
      message: rules[column].describeError(cells[column]?.trim() ?? ''),
    }));
}
