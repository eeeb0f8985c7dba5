import { createTheme, type CSSVariablesResolver, type MantineColorsTuple } from '@mantine/core';

import classes from './components.module.css';

const FONT_FAMILY = '"IBM Plex Sans Arabic", system-ui, sans-serif';

// prettier-ignore
const colors = {
  blue: ['#eff6ff', '#dbeafe', '#bfdbfe', '#93c5fd', '#60a5fa', '#3b82f6', '#2563eb', '#1d4ed8', '#1e40af', '#1e3a8a'],
  gray: ['#f8fafc', '#f1f5f9', '#e9eef4', '#e2e8f0', '#cbd5e1', '#94a3b8', '#64748b', '#475569', '#475569', '#1e293b'],
  green: ['#f0fdf4', '#dcfce7', '#bbf7d0', '#86efac', '#4ade80', '#22c55e', '#16a34a', '#15803d', '#166534', '#14532d'],
  yellow: ['#fffbeb', '#fef3c7', '#fde68a', '#fcd34d', '#fbbf24', '#f59e0b', '#d97706', '#b45309', '#92400e', '#78350f'],
  red: ['#fef2f2', '#fee2e2', '#fecaca', '#fca5a5', '#f87171', '#ef4444', '#dc2626', '#c81e1e', '#b91c1c', '#991b1b'],
  grape: ['#faf5ff', '#f3e8ff', '#e9d5ff', '#d8b4fe', '#c084fc', '#a855f7', '#9333ea', '#8829dc', '#7e22ce', '#6b21a8'],
} satisfies Record<string, MantineColorsTuple>;

export type Tone = keyof typeof colors;

export const theme = createTheme({
  colors,
  black: colors.gray[9],
  primaryColor: 'blue',
  primaryShade: 8,
  fontFamily: FONT_FAMILY,
  fontSizes: { xs: '0.8125rem', sm: '0.875rem', md: '0.9375rem' },
  headings: {
    fontFamily: FONT_FAMILY,
    sizes: {
      h1: { fontSize: '1.5rem', lineHeight: '2rem' },
      h2: { fontSize: '1.0625rem', lineHeight: '1.5rem' },
      h3: { fontSize: '0.9375rem', lineHeight: '1.25rem' },
    },
  },
  spacing: { xs: '0.5rem', sm: '0.75rem', md: '1rem', lg: '1.5rem', xl: '2rem' },
  radius: { sm: '0.375rem', md: '0.625rem', lg: '0.75rem', xl: '1rem' },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Alert: { classNames: { root: classes.alert } },
    Anchor: { defaultProps: { size: 'sm' } },
    Badge: { classNames: { root: classes.badge, label: classes.badgeLabel } },
    Input: { classNames: { input: classes.input } },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'description', 'error'] },
      classNames: { label: classes.inputLabel },
    },
    Modal: {
      defaultProps: {
        radius: 'xl',
        padding: 'lg',
        closeButtonProps: { 'aria-label': 'Close' },
        overlayProps: { color: '#0f172a', backgroundOpacity: 0.45 },
      },
      classNames: { title: classes.modalTitle, header: classes.modalHeader },
    },
    Notification: {
      defaultProps: { withBorder: true, closeButtonProps: { 'aria-label': 'Dismiss' } },
    },
    Paper: { defaultProps: { radius: 'lg' } },
    Select: { defaultProps: { allowDeselect: false, checkIconPosition: 'right' } },
    Table: {
      defaultProps: { horizontalSpacing: 'md', verticalSpacing: 10, tabularNums: true },
      classNames: { th: classes.tableHeader, tr: classes.tableRow },
    },
    Text: { defaultProps: { size: 'sm' } },
    Textarea: { defaultProps: { dir: 'auto', autosize: true, minRows: 3, maxRows: 10 } },
    TextInput: { defaultProps: { dir: 'auto' } },
  },
});

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  dark: {},
  light: {
    '--mantine-color-error': colors.red[8],
    '--mantine-color-placeholder': colors.gray[6],
  },
});
