export const radius = {
  field: 8,
  badge: 8,
  button: 12,
  photo: 12,
  card: 16,
  sheet: 24,
  full: 999,
} as const;
