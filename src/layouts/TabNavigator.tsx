import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErasureNoticeSheet } from '../components/account/ErasureNoticeSheet';
import { Icon, type IconName } from '../components/ui/Icon';
import { FONT_FAMILIES } from '../components/ui/Text';
import { useAccount } from '../contexts/AccountContext';
import { HistoryScopeProvider } from '../contexts/HistoryScopeContext';
import { useTheme } from '../contexts/ThemeContext';
import type { TabParamList } from '../hooks/app/useAppNavigation';
import { useAutomaticSync } from '../hooks/sync/useAutomaticSync';
import { useNeedsSyncAttention } from '../hooks/sync/useSyncStatus';
import { TabStack } from './TabStack';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'primary' : 'textSecondary'} />,
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { companyId } = useAccount();
  const needsSyncAttention = useNeedsSyncAttention();
  const insets = useSafeAreaInsets();
  useAutomaticSync();

  return (
    <Tab.Navigator
      screenLayout={({ children }) => (
        <>
          {children}
          <ErasureNoticeSheet />
        </>
      )}
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.semibold,
          fontSize: 12,
          lineHeight: 16,
          fontWeight: 'normal',
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen name="MeasureTab" options={createTabOptions(t('common.tabs.measure'), 'gauge')}>
        {() => <TabStack initialRouteName="MeasureSetup" />}
      </Tab.Screen>
      <Tab.Screen name="PtTab" options={createTabOptions(t('common.tabs.pt'), 'thermometer-lines')}>
        {() => <TabStack initialRouteName="Pt" />}
      </Tab.Screen>
      <Tab.Screen name="HistoryTab" options={createTabOptions(t('common.tabs.history'), 'history')}>
        {() => (
          <HistoryScopeProvider>
            <TabStack initialRouteName="History" />
          </HistoryScopeProvider>
        )}
      </Tab.Screen>
      {companyId !== null && (
        <Tab.Screen name="WorkTab" options={createTabOptions(t('common.tabs.work'), 'briefcase-outline')}>
          {() => <TabStack initialRouteName="Work" />}
        </Tab.Screen>
      )}
      <Tab.Screen
        name="SettingsTab"
        options={{
          ...createTabOptions(t('common.tabs.settings'), 'cog-outline'),
          tabBarBadge: needsSyncAttention ? '!' : undefined,
        }}
      >
        {() => <TabStack initialRouteName="Settings" />}
      </Tab.Screen>
    </Tab.Navigator>
  );
}
