import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components/ui';
import { appStrings } from '@/constants/strings/app';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useUnreadMessageCount } from '@/hooks/chat/useUnreadMessageCount';
import { useActiveRole } from '@/hooks/useActiveRole';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { BackToTab } from './BackToTab';
import { TABS, type TabDefinition } from './tabs';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 58;
const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabParamList>();

const hiddenTabOptions: BottomTabNavigationOptions = {
  tabBarButton: () => null,
  tabBarItemStyle: { display: 'none' },
};

/**
 * Registers the tabs of both roles and shows those of the active one, so that a link or a
 * notification can open any tab. Focusing a tab of the other role switches the role.
 */
export function TabNavigator() {
  const styles = useStyles();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const { suspended } = useCurrentUser();
  const { activeRole, switchRole } = useActiveRole();
  const unreadCount = useUnreadMessageCount();

  const tabs = TABS.filter((tab) => !suspended || tab.isOpenWhileSuspended);
  const homeTab = suspended ? 'Profile' : tabs.find((tab) => tab.role === activeRole)?.name;

  function buildOptions({ name, icon }: TabDefinition): BottomTabNavigationOptions {
    const label = appStrings.tabs[name];
    const hasBadge = name === 'Inbox' && unreadCount > 0;
    return {
      tabBarAccessibilityLabel: hasBadge ? appStrings.withUnreadCount(label, unreadCount) : label,
      tabBarBadge: hasBadge ? Math.min(unreadCount, MAX_BADGE_COUNT) : undefined,
      tabBarIcon: ({ focused }) => (
        <Icon name={icon} size={26} color={focused ? 'accentText' : 'textSecondary'} />
      ),
      tabBarLabel: ({ focused }) => (
        <Text
          variant="captionStrong"
          color={focused ? 'accentText' : 'textSecondary'}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          adjustsFontSizeToFit
          style={styles.label}
        >
          {label}
        </Text>
      ),
    };
  }

  return (
    <Tab.Navigator
      initialRouteName={homeTab}
      // The built-in behaviours could land on a tab of the other role.
      backBehavior="none"
      layout={({ state, children }) => (
        <>
          {children}
          {homeTab && state.routes[state.index]?.name !== homeTab && <BackToTab name={homeTab} />}
        </>
      )}
      screenOptions={{
        headerShown: false,
        // The badge has a fixed size. The labels are our own, and scale by themselves.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottomInset },
        tabBarBadgeStyle: styles.badge,
      }}
    >
      {tabs.map((tab) => {
        const otherRole = tab.role === activeRole ? undefined : tab.role;
        return (
          <Tab.Screen
            key={tab.name}
            name={tab.name}
            component={tab.component}
            options={otherRole ? hiddenTabOptions : buildOptions(tab)}
            listeners={{ focus: () => otherRole && switchRole(otherRole) }}
          />
        );
      })}
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Wider than the item's padded box, so that five labels fit at 320 points.
  label: { fontSize: 11, minWidth: 64 },
  badge: { color: colors.onAccent, fontSize: 11, fontWeight: '700' },
}));
