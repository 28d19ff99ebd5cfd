.pin {
  display: flex;
  justify-content: center;
  gap: var(--space-sm);
}

.pin span {
  display: grid;
  flex: 0 1 var(--size-tile-large);
  place-items: center;
  padding-block: var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--tone-purple-background);
  font: var(--font-display);
}

.pin span:nth-child(3) {
  margin-inline-end: var(--space-md);
}

.countdown {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  margin-block: var(--space-lg) var(--space-xl);
  font: var(--font-label);
}

.countdown svg {
  width: var(--size-icon-medium);
  rotate: -90deg;
  fill: none;
  stroke: var(--color-track);
  stroke-width: 3;
}

.countdown circle + circle {
  stroke: var(--tone-purple-graphic);
}

.steps {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(170px, 1fr));
  gap: var(--space-md);
  counter-reset: step;
}

.steps li {
  display: grid;
  grid-template-columns: auto 1fr;
  align-content: start;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--color-inset);
  font: var(--font-label);
  counter-increment: step;
}

.steps li::before {
  content: counter(step);
  display: grid;
  place-items: center;
  width: var(--size-icon-large);
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--color-primary);
  color: var(--color-onFill);
  font: var(--font-caption);
}

.steps p {
  grid-column: 1 / -1;
  font: var(--font-detail);
}

.addresses {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
}

.addresses code {
  padding: var(--space-xs) var(--space-sm);
  border-radius: var(--radius-small);
  background: var(--color-inset);
  color: var(--color-text);
  font: var(--font-label);
  user-select: all;
}
