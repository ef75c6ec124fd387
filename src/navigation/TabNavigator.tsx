import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IMAGES } from '@/constants/images';
import { SPACING, TAB_BAR_HEIGHT } from '@/constants/layout';
import { createNavigationTheme } from '@/constants/libraryThemes';
import { useTheme } from '@/hooks/presentation/useTheme';
import { useQueryStore } from '@/hooks/useStores';
import { AllScreen } from '@/screens/AllScreen';
import { RackScreen } from '@/screens/RackScreen';
import type { TabParamList } from '@/screens/TabScreenProps';
import { WornScreen } from '@/screens/WornScreen';

const Tab = createBottomTabNavigator<TabParamList>();

const ICON_NAMES = { All: 'pricetags', Worn: 'star' } as const;

interface TabIconProps {
  name: keyof TabParamList;
  isFocused: boolean;
}

function TabIcon({ name, isFocused }: TabIconProps): ReactElement {
  const { colors } = useTheme();
  const color = isFocused ? 'primary' : 'textSecondary';
  if (name === 'Rack') {
    const source = isFocused ? IMAGES.hangerFilled : IMAGES.hangerOutline;
    return <Image source={source} tintColor={colors[color]} style={styles.hangerIcon} />;
  }
  const iconName = ICON_NAMES[name];
  return <Icon name={isFocused ? iconName : `${iconName}-outline`} size={24} color={color} />;
}

function getTabOptions(name: keyof TabParamList, bottomInset: number): BottomTabNavigationOptions {
  return {
    headerShown: false,
    tabBarAccessibilityLabel: name,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottomInset, paddingTop: SPACING.xs },
    tabBarIcon: ({ focused }) => <TabIcon name={name} isFocused={focused} />,
    tabBarLabel: ({ focused }) => (
      <AppText
        variant={focused ? 'captionStrong' : 'caption'}
        color={focused ? 'primary' : 'textSecondary'}
        maxScale="compact"
      >
        {name}
      </AppText>
    ),
  };
}

export const TabNavigator = memo(function TabNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const { bottom } = useSafeAreaInsets();
  const setActiveTab = useQueryStore((state) => state.setActiveTab);
  return (
    <NavigationContainer theme={navigationTheme}>
      <Tab.Navigator
        screenOptions={({ route }) => getTabOptions(route.name, bottom)}
        screenListeners={({ route }) => ({ focus: () => void setActiveTab(route.name) })}
      >
        <Tab.Screen name="Rack" component={RackScreen} />
        <Tab.Screen name="All" component={AllScreen} />
        <Tab.Screen name="Worn" component={WornScreen} />
      </Tab.Navigator>
    </NavigationContainer>
  );
});

const styles = StyleSheet.create({ hangerIcon: { width: 30, height: 30 } });
