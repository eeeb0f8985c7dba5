.alert {
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
}

.badge {
  flex-shrink: 0;
  height: 1.375rem;
  padding-inline: var(--mantine-spacing-xs);
  overflow: visible;
  border-radius: var(--mantine-radius-sm);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}

.badgeLabel {
  overflow: visible;
}

.input:focus-within {
  box-shadow: 0 0 0 3px color-mix(in srgb, var(--input-bd) 20%, transparent);
}

.inputLabel {
  margin-bottom: 0.25rem;
  font-weight: 500;
}

.modalHeader {
  padding-bottom: var(--mantine-spacing-sm);
}

.modalTitle {
  font-size: 1.125rem;
  font-weight: 700;
  line-height: 1.75rem;
}

.tableHeader {
  background: var(--mantine-color-gray-0);
  color: var(--mantine-color-dimmed);
  font-size: 0.6875rem;
  letter-spacing: 0.06em;
  text-transform: uppercase;
  white-space: nowrap;
}

.tableRow {
  border-color: var(--mantine-color-gray-1);
}
