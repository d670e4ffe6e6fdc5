html {
  /* Keeps a focused field above the save bar. */
  scroll-padding-bottom: 140px;
}

.button {
  display: inline-block;
  padding: 8px 18px;
  border: 1px solid;
  border-radius: 12px;
  background: none;
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.button:hover {
  background: color-mix(in srgb, currentColor 10%, transparent);
}
.button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: white;
}
.button.primary:hover,
.button:active {
  opacity: 0.88;
}
.button.small {
  padding: 5px 12px;
  border-radius: 10px;
  font-size: 13px;
}

input,
select,
textarea {
  min-height: 40px;
  padding: 7px 10px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--input);
  color: inherit;
  font: inherit;
}
:is(input, select, textarea):focus-visible {
  outline-offset: 0;
}
::placeholder {
  color: var(--muted);
}
textarea {
  min-height: 84px;
  field-sizing: content;
  resize: vertical;
}
input[type='checkbox'] {
  width: 18px;
  min-height: 18px;
  accent-color: var(--accent);
}
input[type='date'] {
  max-width: 220px;
}
input[type='file'] {
  padding: 4px;
  font-size: 13px;
}
::file-selector-button {
  margin-right: 10px;
  padding: 5px 12px;
  border: 0;
  border-radius: 6px;
  background: var(--panel);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
  box-shadow: 0 0 0 1px var(--danger);
}

legend {
  /* A floated legend takes part in the fieldset's grid instead of sitting on its border. */
  float: left;
  padding: 0;
}
.field-row {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: 16px;
}
.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
}
.field > :is(input, select, textarea) {
  width: 100%;
}
.field > textarea {
  flex-grow: 1;
}
.field label {
  font-size: 14px;
  font-weight: 600;
}
.field-label {
  display: flex;
  align-items: baseline;
  gap: 8px;
}
.field-error {
  color: var(--danger);
  font-weight: 600;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  grid-auto-columns: 300px;
  grid-auto-flow: column;
  align-items: start;
  gap: 16px;
}
.photo {
  width: 100%;
  border-radius: 12px;
}
.photo.missing {
  display: grid;
  place-items: center;
  aspect-ratio: 1;
  color: var(--muted);
}
.save-bar {
  position: sticky;
  bottom: 0;
  display: flex;
  gap: 10px;
  margin-top: 16px;
  padding: 14px 0;
  border-top: 1px solid var(--rule);
  background: var(--page);
}
.save-bar .primary {
  min-width: 140px;
}

.column-guide {
  display: grid;
  grid-template-columns: 260px 1fr;
}
.column-guide > * {
  padding: 8px 16px 8px 0;
  border-top: 1px solid var(--rule);
}
.column-guide dt,
code {
  color: var(--accent);
  font:
    13px/22px ui-monospace,
    monospace;
}
