import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { getRouteIcon } from '@/navigation/routeLists';
import { routes, type RouteName } from '@/navigation/routes';

/** Five labels share the width of the screen. */
const MAX_LABEL_SCALE = 1.15;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useThemedStyles(createStyles);

  function selectTab(key: string, name: string, params: object | undefined) {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name, params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name, params }, index) => {
        const routeName = name as RouteName;
        const title = routes[routeName].getTitle();
        const isActive = index === state.index;
        const color = isActive ? 'accent' : 'secondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={title}
            aria-selected={isActive}
            onPress={() => selectTab(key, name, params)}
            // A longer label gets a slightly wider tab, so that it fits a 320-point screen.
            style={[styles.tab, { flexBasis: title.length * 3 }]}
          >
            <Icon name={getRouteIcon(routeName, isActive)} size={24} color={color} />
            <AppText
              variant="micro"
              weight={isActive ? 'semibold' : 'regular'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      paddingHorizontal: spacing.xs,
      backgroundColor: colors.card,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    tab: {
      flexGrow: 1,
      alignItems: 'center',
      gap: 2,
      minHeight: MIN_TOUCH_SIZE,
      paddingVertical: spacing.sm,
    },
  });
