import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Text from '../components/common/Text';
import Touchable from '../components/common/Touchable';
import { RADIUS, SIZE, SPACE } from '../constants/layout';
import { FONTS, GROWTH } from '../constants/typography';
import { themedStyles, useTheme } from '../hooks/useTheme';
import type { TabRoutes } from '../types/navigation';
import AddMenu from './AddMenu';

type Props = Pick<BottomTabBarProps, 'state' | 'navigation'>;

const TABS = {
  TodayArea: { label: 'Today', Icon: Sun },
  CalendarArea: { label: 'Calendar', Icon: CalendarDays },
  MoneyArea: { label: 'Money', Icon: Wallet },
  SettingsArea: { label: 'Settings', Icon: Settings },
};

function TabBar({ state, navigation }: Props) {
  const styles = useStyles();
  const palette = useTheme();
  const insets = useSafeAreaInsets();
  const [adding, setAdding] = useState(false);

  const tabs = state.routes.map((route, index) => {
    const { label, Icon } = TABS[route.name as keyof TabRoutes];
    const current = index === state.index;
    const color = current ? palette.tabOn : palette.tabOff;
    const open = () => {
      // The event lets the current tab's stack return to its first screen.
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!current) {
        navigation.navigate(route.name);
      }
    };
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={current}
        onPress={open}
        style={styles.slot}
      >
        <View style={[styles.glyph, current && styles.currentGlyph]}>
          <Icon size={SIZE.icon} color={color} />
        </View>
        <Text
          variant="cell"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={GROWTH.tight}
          style={styles.word}
        >
          {label}
        </Text>
      </Touchable>
    );
  });

  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACE.sm) }]}
    >
      <View role="tablist" style={styles.slots}>
        {tabs.slice(0, 2)}
        <View style={styles.slot} />
        {tabs.slice(2)}
      </View>
      <Touchable
        aria-label="Add"
        onPress={() => setAdding(true)}
        style={styles.centre}
      >
        <Plus size={26} color={palette.onAccent} />
      </Touchable>
      {adding && (
        <AddMenu
          overCalendar={state.routeNames[state.index] === 'CalendarArea'}
          onClose={() => setAdding(false)}
        />
      )}
    </View>
  );
}

export default memo(TabBar);

const useStyles = themedStyles(palette => ({
  bar: { backgroundColor: palette.tabBar },
  slots: { flexDirection: 'row' },
  slot: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xxs,
    paddingTop: SPACE.sm,
  },
  glyph: {
    width: SIZE.touch,
    height: 28,
    borderRadius: RADIUS.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  currentGlyph: { backgroundColor: palette.tabOnFill },
  word: { fontFamily: FONTS.semiBold },
  centre: {
    position: 'absolute',
    top: -14,
    alignSelf: 'center',
    width: 56,
    height: 56,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: palette.tabBar,
    backgroundColor: palette.accent,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: `0 4px 10px ${palette.accent}55`,
  },
}));
