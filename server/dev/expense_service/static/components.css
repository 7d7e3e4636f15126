.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 0.75rem;
  background: var(--surface);
  list-style: none;
}

.card > li + li {
  border-top: 1px solid var(--border);
}

.padded {
  padding: 1.25rem;
}

.row {
  display: flex;
  align-items: center;
  gap: 0.875rem;
  width: 100%;
  padding: 1rem;
  border: 0;
  outline-offset: -3px;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  text-decoration: none;
  cursor: pointer;
}

.row:is(:hover, :active) {
  background: var(--primary-tint);
}

.row-content {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  column-gap: 1rem;
}

.row-text {
  display: grid;
  flex: 1 1 16rem;
  justify-items: start;
}

.row-end {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 0.75rem;
}

.button,
.text-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 3rem;
  padding: 0;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button {
  padding-inline: 1.5rem;
  border-radius: 0.5rem;
  background: var(--primary);
  color: var(--on-primary);
}

.button.destructive {
  background: var(--error-tint);
  color: var(--error);
}

:is(.button, .text-button):is(:hover, :active) {
  opacity: 0.85;
}

.icon {
  flex: none;
  width: 1.375rem;
  height: 1.375rem;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 3rem;
  height: 3rem;
  border-radius: 50%;
  font-size: 1.25rem;
  font-weight: 700;
}

.badge {
  padding: 0.0625rem 0.5rem;
  border-radius: 0.375rem;
  font-size: 0.8125rem;
  font-weight: 700;
  white-space: nowrap;
}

.notice {
  padding: 0.75rem 1rem;
  border-radius: 0.5rem;
  font-weight: 700;
}

.avatar,
.success {
  background: var(--primary-tint);
  color: var(--primary);
}

.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.error {
  background: var(--error-tint);
  color: var(--error);
}

.secondary-text {
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.amount {
  font-size: 1.125rem;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 0.5rem;
  padding: 3.5rem 1.25rem;
  text-align: center;
}

.thumbnail {
  flex: none;
  width: 3.25rem;
  height: 4rem;
  border: 1px solid var(--border);
  border-radius: 0.375rem;
  object-fit: cover;
  object-position: top;
}

.receipt-image {
  display: block;
  max-width: 100%;
  max-height: 40rem;
  margin-inline: auto;
  border: 1px solid var(--border);
}

.mail-body {
  white-space: pre-wrap;
}
