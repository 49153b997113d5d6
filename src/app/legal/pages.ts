export const LEGAL_PAGES = {
  privacy: { title: 'Privacy', icon: 'shield-checkmark' },
  terms: { title: 'Terms of use', icon: 'document-text' },
  licences: { title: 'Open-source licences', icon: 'code-slash' },
} as const;

export const NO_MEDICAL_ADVICE = 'Daywon is a habit and accountability tool. It gives no medical advice.';
