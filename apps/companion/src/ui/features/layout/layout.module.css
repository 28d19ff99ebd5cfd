.window {
  display: grid;
  grid-template-columns: 236px minmax(0, 1fr);
  min-height: 100vh;
}

.centered {
  display: grid;
  place-items: center;
  min-height: 100vh;
}

.content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--space-lg);
  width: 100%;
  max-width: 920px;
  margin-inline: auto;
  padding: var(--space-xxl);
}

.content h1 {
  margin-bottom: var(--space-xs);
}

.sidebar {
  position: sticky;
  top: var(--space-md);
  display: flex;
  flex-direction: column;
  gap: var(--space-xl);
  height: calc(100vh - 2 * var(--space-md));
  margin: var(--space-md) 0 var(--space-md) var(--space-md);
  padding: var(--space-md);
  border: var(--size-border) solid var(--color-cardBorder);
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
}

.brand {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-sm);
  font: var(--font-header);
}

.brand img {
  width: var(--size-tile-small);
  border-radius: var(--radius-small);
}

.brand p {
  font: var(--font-caption);
}

.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-xs);
}

.navigation button {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--size-touchTarget);
  padding-inline: var(--space-md);
  border-radius: var(--radius-thumbnail);
  color: var(--color-textSecondary);
  font: var(--font-label);
}

.navigation button:hover {
  background: var(--color-inset);
}

.navigation button[aria-current='page'] {
  background: var(--tone-purple-background);
  color: var(--tone-purple-foreground);
}

.status {
  display: grid;
  gap: var(--space-xs);
  padding: var(--space-md);
  border-radius: var(--radius-thumbnail);
  background: var(--color-inset);
  font: var(--font-label);
  overflow-wrap: anywhere;
}

.status p {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  font: var(--font-caption);
}

.status p::before {
  content: '';
  width: var(--size-legendDot);
  height: var(--size-legendDot);
  border-radius: 50%;
  background: var(--graphic);
}

@media (width < 760px) {
  .window {
    grid-template: auto 1fr / minmax(0, 1fr);
  }

  .sidebar {
    position: static;
    gap: var(--space-sm);
    height: auto;
    margin: var(--space-md) var(--space-md) 0;
  }

  .navigation {
    flex-flow: row wrap;
  }

  .content {
    padding: var(--space-xl) var(--space-md);
  }
}
