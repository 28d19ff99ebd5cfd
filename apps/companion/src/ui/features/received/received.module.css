.heading {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  margin: calc(-1 * var(--space-xl));
  padding: var(--space-xl);
  border-radius: var(--radius-card);
  font: var(--font-header);
  text-align: start;
}

.heading p {
  margin-inline-start: auto;
  font: var(--font-detail);
}

.heading svg {
  color: var(--color-textMuted);
  transition: rotate var(--duration-short);
}

.heading[aria-expanded='true'] svg {
  rotate: 90deg;
}

.files li {
  padding-block: var(--space-md);
  border-top: var(--size-border) solid var(--color-separator);
}

.files li:last-child {
  padding-bottom: 0;
}

.size {
  flex: none;
  color: var(--color-textSecondary);
}
