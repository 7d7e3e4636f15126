.field {
  display: grid;
  gap: 0.25rem;
}

.field label {
  font-size: 0.875rem;
  font-weight: 700;
}

.field :is(input, select) {
  width: 100%;
  min-height: 3rem;
  padding-inline: 0.75rem;
  border: 1px solid var(--input-border);
  border-radius: 0.5rem;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.field [aria-invalid] {
  border: 2px solid var(--error);
}

.field-error {
  color: var(--error);
  font-size: 0.875rem;
}

[type="checkbox"] {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  accent-color: var(--primary);
}
