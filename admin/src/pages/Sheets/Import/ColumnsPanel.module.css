.field {
  display: grid;
  grid-template-columns: 5.5rem minmax(0, 1fr);
  align-items: center;
}

.field .label {
  margin: 0;
  font-weight: 400;
}

.description {
  grid-column: 2;
  color: var(--mantine-color-yellow-8);
  line-height: 1.35;
}

.field:has(.description) input:not(:focus) {
  border-color: var(--mantine-color-yellow-6);
}
