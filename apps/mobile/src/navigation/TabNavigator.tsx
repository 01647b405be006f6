import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon';
import { HomeScreen } from '@/features/records/screens/HomeScreen';
import { RemindersScreen } from '@/features/reminders/screens/RemindersScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { MAX_BAR_TEXT_SCALE, MIN_TARGET_SIZE } from '@/theme/metrics';
import { createTypography } from '@/theme/typography';
import { useAppTheme } from '@/theme/useAppTheme';
import { useTextScale } from '@/theme/useTextScale';

export type TabParamList = { Home: undefined; Reminders: undefined; Settings: undefined };

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home', inactive: 'home-outline' },
  Reminders: { active: 'calendar-clock', inactive: 'calendar-clock-outline' },
  Settings: { active: 'cog', inactive: 'cog-outline' },
};

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { colors } = useAppTheme();
  const labelStyle = createTypography(Math.min(useTextScale(), MAX_BAR_TEXT_SCALE)).caption;
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: labelStyle,
        tabBarStyle: { height: MIN_TARGET_SIZE + labelStyle.lineHeight + insets.bottom },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'active' : 'inactive']}
            color={focused ? 'primary' : 'onSurfaceVariant'}
            size={24}
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Reminders" component={RemindersScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
