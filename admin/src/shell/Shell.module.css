.skipLink {
  position: fixed;
  top: var(--mantine-spacing-xs);
  left: var(--mantine-spacing-xs);
  z-index: var(--mantine-z-index-max);
}

.skipLink:not(:focus) {
  transform: translateY(-200%);
}

.link {
  height: clamp(2rem, 4.6vh, 2.5rem);
  padding-block: 0;
  border-radius: var(--mantine-radius-md);
  font-weight: 500;
}

.link[aria-current='page'] {
  background: var(--mantine-color-blue-0);
  color: var(--mantine-color-blue-8);
  font-weight: 600;
}

.account {
  padding: var(--mantine-spacing-sm);
  border-top: 1px solid var(--mantine-color-gray-3);
}
