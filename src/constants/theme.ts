/** Blue is for the evening's work; orange and gold are for the morning. Text colours keep 4.5:1 on a card. */
export const colors = {
  background: '#000000',
  card: '#1C1C1E',
  raised: '#2C2C2E',
  selected: '#3A3A3C',
  text: '#FFFFFF',
  secondaryText: '#A1A1A8',
  accent: '#0A84FF',
  button: '#0A6FE0',
  link: '#409CFF',
  morning: '#FF9500',
  onMorning: '#000000',
  gold: '#FFD700',
  good: '#34C759',
  destructive: '#FF3B30',
  destructiveText: '#FF6961',
  night: '#070B24',
  dusk: '#2A1B54',
  dawn: '#A83E5E',
  sun: '#FFD66B',
  farHill: '#2B1436',
  nearHill: '#0E0716',
} as const;

export const radius = { segment: 8, card: 12, hero: 16, pill: 999 } as const;

export const space = { hair: 4, tight: 8, gap: 12, margin: 16, section: 24, target: 44 } as const;
