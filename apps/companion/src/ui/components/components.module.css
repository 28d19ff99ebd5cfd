.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-lg);
  padding: var(--space-xl);
  border: var(--size-border) solid var(--color-cardBorder);
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  aspect-ratio: 1;
  border-radius: 30%;
  background: var(--background);
  color: var(--foreground);
}

.row {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-width: 0;
}

.rowText {
  display: grid;
  flex: 1;
  gap: var(--space-xxs);
  min-width: 0;
  text-align: start;
}

.rowTitle {
  overflow: hidden;
  font: var(--font-row);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.rowDetail {
  color: var(--color-textSecondary);
  overflow-wrap: anywhere;
}

.button {
  flex: none;
  min-height: var(--size-touchTarget);
  padding-inline: var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--background);
  color: var(--foreground);
  font: var(--font-label);
}

.button:hover {
  box-shadow: inset 0 0 0 var(--size-border) var(--graphic);
}

.pill {
  flex: none;
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-pill);
  background: var(--background);
  color: var(--foreground);
  font: var(--font-caption);
}

.track {
  overflow: hidden;
  height: var(--size-progressTrack);
  border-radius: var(--radius-pill);
  background: var(--color-track);
}

.fill {
  height: 100%;
  border-radius: inherit;
  background: var(--graphic);
  transition: width var(--duration-medium) linear;
}

.meterLabels {
  display: flex;
  justify-content: space-between;
  gap: var(--space-lg);
  margin-bottom: var(--space-sm);
}

.meterLabels > :first-child {
  overflow: hidden;
  font: var(--font-label);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.meterLabels > :last-child {
  flex: none;
  color: var(--color-textSecondary);
}

.banner {
  padding: var(--space-md) var(--space-lg) var(--space-md) var(--space-sm);
  border-radius: var(--radius-card);
  background: var(--background);
}

.figure dt {
  color: var(--color-textSecondary);
  font: var(--font-caption);
}

.figure dd {
  margin-top: var(--space-xxs);
  font: var(--font-heading);
}

.message {
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  padding: var(--space-xl);
  text-align: center;
}

.message h2 {
  margin-top: var(--space-sm);
  font: var(--font-heading);
  overflow-wrap: anywhere;
}

.message p {
  max-width: 46ch;
  font: var(--font-body);
  text-wrap: balance;
}

.dialog {
  width: 440px;
  margin: auto;
  padding: var(--space-xl);
  border: var(--size-border) solid var(--color-cardBorder);
  border-radius: var(--radius-dialog);
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
  color: inherit;
  outline: none;
  animation: appear var(--duration-short) ease-out;
}

.dialog::backdrop {
  background: var(--color-scrim);
  backdrop-filter: blur(var(--space-xs));
}

.dialogActions {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  align-items: start;
  gap: var(--space-md);
}

.action {
  display: grid;
  gap: var(--space-xs);
}

.action p {
  max-width: 32ch;
  color: var(--tone-red-foreground);
  font: var(--font-caption);
}

@keyframes appear {
  from {
    opacity: 0;
    scale: 0.96;
  }
}
