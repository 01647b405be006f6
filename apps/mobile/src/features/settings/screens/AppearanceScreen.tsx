import type { User } from '@kinrelay/shared/auth/userSchemas';
import type { ReactNode } from 'react';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { usePreferencesStore } from '@/store/usePreferencesStore';
import { updateProfile } from '@/store/useSessionStore';

const THEME_OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
] as const;

const TEXT_SCALE_OPTIONS = [
  { value: 1, label: 'Standard' },
  { value: 1.15, label: 'Large' },
  { value: 1.3, label: 'Larger' },
];

function changeTheme(theme: User['theme']): void {
  usePreferencesStore.setState({ theme });
  // The account's copy only sets the first theme of a new phone, so a failure needs no message.
  updateProfile({ theme }).catch(() => undefined);
}

export function AppearanceScreen(): ReactNode {
  const { theme, textScale } = usePreferencesStore();
  return (
    <Screen title="Theme and text size">
      <ChoiceGroup
        label="Theme"
        help="System follows your phone’s setting."
        options={THEME_OPTIONS}
        value={theme}
        onChange={changeTheme}
      />
      <ChoiceGroup
        label="Text size"
        help="This adds to your phone’s own text size."
        options={TEXT_SCALE_OPTIONS}
        value={textScale}
        onChange={(value) => usePreferencesStore.setState({ textScale: value })}
      />
      <Group title="Preview">
        <RowCard>
          <ListRow
            title="Evening routine"
            description="Bath at 7, then two songs and lights out."
            icon="weather-night"
            tone="tertiary"
          />
        </RowCard>
      </Group>
    </Screen>
  );
}
