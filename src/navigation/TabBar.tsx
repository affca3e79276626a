import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/i18n/TranslationContext';
import { CONTENT_COLUMN } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'horseshoe',
  Timeline: 'timeline-clock-outline',
  Log: 'notebook-edit-outline',
  Guides: 'book-open-variant',
  Mare: 'horse-variant',
};

/** Unlike the library's bar, which has a fixed height, this one grows with the text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };

  return (
    <View style={[styles.bar, barStyle]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const tabName = route.name as keyof TabRoutes;
          const label = t(`common.tabs.${tabName}`);
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name, route.params)}
              style={styles.tab}
            >
              <Icon name={TAB_ICONS[tabName]} size={26} color={color} />
              <AppText
                variant={isSelected ? 'caption' : 'detail'}
                color={color}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 7 },
  label: { fontSize: 12, lineHeight: 16 },
});
