import type { RecordScope } from '@kinrelay/shared/records/scopes';
import type { IconName } from '@/components/ui/Icon';

export const SCOPE_ICONS: Record<RecordScope, IconName> = {
  identity: 'account-outline',
  allergies: 'alert-decagram-outline',
  medications: 'pill',
  protocols: 'lifebuoy',
  safety: 'shield-alert-outline',
  contacts: 'phone-outline',
  coverage: 'card-account-details-outline',
  routines: 'weather-sunset',
  communication: 'message-outline',
  behavior: 'emoticon-outline',
  diet: 'food-apple-outline',
  education: 'school-outline',
  dayProgram: 'briefcase-outline',
  benefits: 'hand-coin-outline',
  guardianship: 'scale-balance',
  trust: 'bank-outline',
  living: 'home-outline',
  future: 'sprout-outline',
};
