import type { Link, Section } from '../urls';

export interface Badge {
  label: string;
  tone: 'success' | 'caution' | 'muted';
}

/** A button that posts to `path` and returns to the list. */
export interface RowAction {
  label: string;
  path: string;
  tone?: 'danger';
}

export interface Cell {
  text?: string;
  /** A second, smaller line. */
  detail?: string;
  /** The path that `text` links to. */
  path?: string;
  /** Null draws an empty frame. */
  photoUrl?: string | null;
  badges?: Badge[];
  actions?: RowAction[];
}

export interface ListColumn<Row> {
  heading: string;
  style?: 'name' | 'prose' | 'actions';
  buildCell(row: Row): Cell;
}

export interface ListFilter {
  key: string;
  label: string;
  /** An SQL condition. */
  condition: string;
  emptyMessage: string;
}

/** SQL fragments. They are constants: a request's values reach them only through `values`. */
export interface ListSource {
  select: string;
  from: string;
  /** The values of the fragments' `$n` parameters. */
  values?: unknown[];
  /** Ends with a unique key, so that pages do not overlap. */
  orderBy: string;
  /** A column written by `buildSearchText`. */
  searchTextColumn?: string;
  /** Searched as typed, apart from case and character width. */
  plainTextColumns?: string[];
  /** Adds a prefecture picker to the search form. */
  prefectureColumn?: string;
}

export interface ListDefinition<Row> {
  section: Section;
  path: string;
  title: string;
  summary: string;
  searchHint: string;
  backLink?: Link;
  /** Buttons beside the title. The last is the main action. */
  links: Link[];
  source: ListSource;
  /** The first is the default. */
  filters: [ListFilter, ...ListFilter[]];
  columns: ListColumn<Row>[];
}
