.cardLink {
  border-radius: var(--mantine-radius-lg);
}

.cardLink:hover > * {
  border-color: var(--mantine-color-blue-3);
}

.chart {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  height: 15.5rem;
  text-align: center;
}

.month {
  display: grid;
  grid-template-rows: 1fr auto;
  gap: 0.375rem;
}

.plot {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: flex-end;
  border-bottom: 1px solid var(--mantine-color-gray-3);
}

.bar {
  display: flex;
  flex-direction: column;
  width: 60%;
  overflow: hidden;
  border-radius: var(--mantine-radius-sm) var(--mantine-radius-sm) 0 0;
}
