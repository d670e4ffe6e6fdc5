import { randomUUID } from 'node:crypto';
import type { CsvError, CsvResult, CsvRow } from '../../catalog/csv';
import type { CatalogKind } from '../catalog/catalog-kinds';
import { createDuplicateCheck, createKeyLookup } from '../catalog/duplicates';
import type { Entry } from '../forms/editor';

export const ROW_STATUSES = ['new', 'changed', 'unchanged'] as const;

export interface PlannedRow<Input> {
  rowNumber: number;
  status: (typeof ROW_STATUSES)[number];
  entry: Entry<Input>;
  changes: { column: string; before?: string; after?: string }[];
  /** Describes a valid row whose effect the curator may not expect. */
  warning?: string;
}

export interface ImportPlan<Input> {
  rows: PlannedRow<Input>[];
  errors: CsvError[];
  ignoredColumns: string[];
}

function describeEntry<Input>(kind: CatalogKind<Input>, entry: Input): string {
  return `${kind.getName(entry)} (${kind.getSummary(entry)})`;
}

function planInsert<Input>(
  kind: CatalogKind<Input>,
  { rowNumber, value }: CsvRow<string, Input>,
  similarEntry: Input | undefined,
): PlannedRow<Input> {
  return {
    rowNumber,
    status: 'new',
    entry: { ...value, id: randomUUID(), retired: false },
    changes: [],
    warning: similarEntry
      ? `Added beside ${describeEntry(kind, similarEntry)}, because the ${kind.distinguishingFields} differs.`
      : undefined,
  };
}

function planUpdate<Input>(
  { format }: CatalogKind<Input>,
  rowNumber: number,
  stored: Entry<Input>,
  merged: Input,
): PlannedRow<Input> {
  const storedCells = format.formatCells(stored);
  const mergedCells = format.formatCells(merged);
  const changes = format.columns
    .filter((column) => storedCells[column] !== mergedCells[column])
    .map((column) => ({ column, before: storedCells[column], after: mergedCells[column] }));

  const warnings = [
    changes.some(({ after }) => !after) && 'Blank cells erase stored values.',
    stored.retired && 'This entry is retired, and stays retired.',
  ];
  return {
    rowNumber,
    status: changes.length > 0 ? 'changed' : 'unchanged',
    entry: { ...merged, id: stored.id, retired: stored.retired },
    changes,
    warning: warnings.filter(Boolean).join(' ') || undefined,
  };
}

/** Compares a parsed file with the stored entries, in time linear in their number. */
export function planImport<Input>(
  kind: CatalogKind<Input>,
  csv: CsvResult<string, Input>,
  storedEntries: Entry<Input>[],
): ImportPlan<Input> {
  const getMatchKeys = (input: Input) => kind.getMatchKeys(input, csv.columns);
  const getNameKeys = (input: Input) => kind.getMatchKeys(input, []);
  const findMatches = createKeyLookup(storedEntries, getMatchKeys);
  const findSimilar = createKeyLookup(storedEntries, getNameKeys);

  const rows: PlannedRow<Input>[] = [];
  const errors = [...csv.errors];
  const rowNumbersById = new Map<string, number>();
  for (const row of csv.rows) {
    const { rowNumber, value } = row;
    const [match, secondMatch] = findMatches(getMatchKeys(value));
    if (!match) {
      rows.push(planInsert(kind, row, findSimilar(getNameKeys(value))[0]));
    } else if (secondMatch) {
      const message = `This row matches both ${describeEntry(kind, match)} and ${describeEntry(kind, secondMatch)}. Give the names and the ${kind.distinguishingFields} of one of them.`;
      errors.push({ rowNumber, column: null, message });
    } else if (rowNumbersById.has(match.id)) {
      const message = `This row and row ${rowNumbersById.get(match.id)} both match ${describeEntry(kind, match)}.`;
      errors.push({ rowNumber, column: null, message });
    } else {
      rowNumbersById.set(match.id, rowNumber);
      // Columns that the file lacks keep their stored values.
      const merged = kind.format.parseCells({ ...kind.format.formatCells(match), ...row.cells });
      if (merged.success) rows.push(planUpdate(kind, rowNumber, match, merged.value));
      else errors.push(...merged.errors.map((error) => ({ rowNumber, ...error })));
    }
  }

  // Matched entries are left out, so that one file can move a barcode from one sake to another.
  const unmatchedEntries = storedEntries.filter(({ id }) => !rowNumbersById.has(id));
  const findDuplicateError = createDuplicateCheck(kind, unmatchedEntries);
  const validRows: PlannedRow<Input>[] = [];
  for (const row of rows) {
    const error = findDuplicateError(row.entry);
    if (error) errors.push({ rowNumber: row.rowNumber, ...error });
    else validRows.push(row);
  }
  errors.sort((a, b) => (a.rowNumber ?? 0) - (b.rowNumber ?? 0));
  return { rows: validRows, errors, ignoredColumns: csv.ignoredColumns };
}
