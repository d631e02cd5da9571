import type { Boutique } from '@/types';

export const REMINDER_CHANNELS: Record<Boutique['reminderChannel'], { label: string; description: string }> = {
  email: {
    label: 'Email',
    description: 'Sent automatically. A client without an email appears under “Reminders to send”.',
  },
  whatsapp: {
    label: 'WhatsApp',
    description: 'Each one appears under “Reminders to send” on Home, ready for you to send.',
  },
};
