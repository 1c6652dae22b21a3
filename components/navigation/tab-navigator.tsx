import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { COLORS, DARK_THEME, MAX_COMPACT_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { playHaptic } from '@/services/haptics';

const TABS = [
  { route: 'index', labelKey: 'tabs.home', icon: 'home' },
  { route: 'course', labelKey: 'tabs.course', icon: 'route' },
  { route: 'library', labelKey: 'tabs.library', icon: 'menu-book' },
  { route: 'review', labelKey: 'tabs.review', icon: 'psychology' },
  { route: 'profile', labelKey: 'tabs.profile', icon: 'person' },
] as const satisfies { route: string; labelKey: string; icon: IconName }[];

function TabBar({
  activeRoute,
  onSelect,
}: {
  activeRoute?: string;
  onSelect: (route: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {TABS.map(({ route, labelKey, icon }) => {
        const isActive = route === activeRoute;
        const color = isActive ? COLORS.onFill : DARK_THEME.secondaryText;
        return (
          <Touchable
            key={route}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => {
              playHaptic('selection');
              onSelect(route);
            }}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon name={icon} color={color} />
            </View>
            <Text
              variant="caption"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={[styles.label, { color }]}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          activeRoute={state.routes[state.index]?.name}
          onSelect={(route) => navigation.navigate(route)}
        />
      )}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: DARK_THEME.surface,
  },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: 6 },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
  activePill: { backgroundColor: COLORS.primary },
  label: { fontSize: 11, fontWeight: '500' },
});
