export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(14, 37, 56, 0.07)' },
  floating: { boxShadow: '0 4px 12px rgba(14, 37, 56, 0.3)' },
} as const;
