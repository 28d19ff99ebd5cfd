.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: var(--space-lg);
}

.total {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}

.statistics {
  composes: columns;
  padding: var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--color-inset);
}
