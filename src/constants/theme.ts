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
  destructiveFill: '#D70015',
  destructiveText: '#FF6961',
  night: '#070B24',
  dusk: '#2A1B54',
  dawn: '#A83E5E',
  sun: '#FFD66B',
  farHill: '#2B1436',
  nearHill: '#0E0716',
  deepBlue: '#04122E',
  twilight: '#5B45C9',
  separator: '#38383A',
  /** Text on artwork, where grey would look dirty. */
  softText: '#DCD8EA',
  morningTint: '#241500',
  goldTint: '#211C00',
  goldEdge: '#5E5000',
  /** The screen as a light for the camera. */
  lamp: '#FFF3DF',
  /** Behind text that sits on artwork or on the camera. */
  shade: 'rgba(0, 0, 0, 0.55)',
  scrim: 'rgba(0, 0, 0, 0.7)',
} as const;

export const radius = { segment: 8, card: 12, hero: 16, pill: 999 } as const;

export const space = { hair: 4, tight: 8, gap: 12, margin: 16, section: 24, target: 44 } as const;

/** The look of anything tappable while it is held, and while it can't be used. */
export const opacity = { pressed: 0.65, disabled: 0.45 } as const;
