.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.toolbar form,
.pagination {
  display: flex;
  align-items: center;
  gap: 10px;
}
.toolbar input {
  width: 260px;
}
.pagination span {
  margin-right: auto;
}
.tabs {
  padding: 3px;
  border-radius: 22px;
  background: var(--panel);
  font-size: 14px;
}
nav.tabs a[aria-current='true'] {
  background: var(--accent);
  color: white;
}

table {
  width: 100%;
  overflow: hidden;
  border-collapse: collapse;
  border-radius: 16px;
  background: var(--card);
}
th,
td {
  padding: 10px 16px;
  text-align: left;
}
th {
  background: var(--panel);
  color: var(--muted);
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
  white-space: nowrap;
}
td {
  /* Lets a long unbroken word wrap instead of widening the table. */
  max-width: 420px;
  border-top: 1px solid var(--rule);
}
tbody tr:hover {
  background: var(--panel);
}
th.name {
  width: 42%;
}
tr:has(.prose) th.name {
  width: 34%;
}
th.prose {
  width: 44%;
}
th.row-number {
  width: 72px;
}
th.actions {
  text-align: right;
}
td .inline > div {
  min-width: 0;
}
td.name .text {
  font: 600 17px/1.4 var(--serif);
}
td.name a:not(:hover),
ins {
  text-decoration: none;
}
td.prose .text {
  white-space: pre-wrap;
}
td.actions .inline {
  justify-content: end;
}
td.changes {
  font-size: 13px;
}
del {
  color: var(--muted);
}

.thumbnail {
  flex: none;
  width: 44px;
  height: 52px;
  margin-right: 4px;
  border-radius: 8px;
  object-fit: cover;
}
.missing {
  border: 1px dashed var(--outline);
}
.badge {
  padding: 2px 10px;
  border: 1px solid color-mix(in srgb, currentColor 35%, transparent);
  border-radius: 12px;
  background: var(--input);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.empty {
  display: grid;
  justify-items: center;
  gap: 10px;
  padding: 64px 24px;
  border-radius: 16px;
  background: var(--card);
}
.empty::before {
  content: '';
  width: 56px;
  height: 56px;
  background: url('mark.svg');
}
.empty p {
  color: var(--muted);
}
