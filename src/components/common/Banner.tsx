import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TONES } from '../../constants/colors';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import Text from './Text';
import Touchable from './Touchable';

/** The width that the words keep before the action drops underneath. */
const WORDS_ROOM = 200;

interface Props {
  kind?: 'info' | 'warning' | 'error';
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
}

function Banner({ kind = 'info', title, message, action }: Props) {
  const palette = useTheme();
  const { fontScale } = useWindowDimensions();
  const { Icon, ink, fill } = {
    info: { Icon: Info, ink: palette.text, fill: palette.tint },
    warning: { Icon: TriangleAlert, ...TONES.amber },
    error: { Icon: CircleAlert, ...TONES.red },
  }[kind];
  const said = title ? `${title}. ${message}` : message;
  useAnnouncement(kind === 'error' ? said : undefined);
  return (
    <View
      role={kind === 'error' ? 'alert' : 'note'}
      style={[styles.strip, { backgroundColor: fill }]}
    >
      <View style={[styles.told, { flexBasis: WORDS_ROOM * fontScale }]}>
        <Icon size={SIZE.icon} color={ink} />
        <View style={styles.words}>
          {!!title && (
            <Text variant="row" color={ink}>
              {title}
            </Text>
          )}
          <Text variant="detail" color={ink}>
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.answer}>
          <Text variant="detailStrong" color={ink} style={styles.underlined}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export default memo(Banner);

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.button,
  },
  told: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  words: { flex: 1, justifyContent: 'center' },
  answer: {
    minWidth: SIZE.touch,
    minHeight: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
});
