import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import { TONES } from '../../constants/colors';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { GROWTH } from '../../constants/typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import IconButton from '../common/IconButton';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

interface Props {
  message: string;
  urgent?: boolean;
  action?: { label: string; onPress: () => void };
  onDismiss: () => void;
}

function Snackbar({ message, urgent, action, onDismiss }: Props) {
  const styles = useStyles();
  const palette = useTheme();
  const ink = urgent ? TONES.red.ink : palette.onPrimary;
  useAnnouncement(message);

  return (
    <View
      role={urgent ? 'alert' : 'status'}
      style={[styles.bar, urgent && styles.urgent]}
    >
      <Text variant="detailStrong" color={ink} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text
            variant="row"
            color={ink}
            maxFontSizeMultiplier={GROWTH.large}
            style={styles.underlined}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
      <IconButton icon={X} label="Dismiss" color={ink} onPress={onDismiss} />
    </View>
  );
}

export default memo(Snackbar);

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: SIZE.sheet,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.button,
    backgroundColor: palette.toast,
    boxShadow: `0 4px 14px -4px ${palette.scrim}`,
  },
  urgent: { backgroundColor: TONES.red.fill },
  message: { flex: 1, paddingVertical: SPACE.lg },
  action: {
    minHeight: SIZE.touch,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
  },
  underlined: { textDecorationLine: 'underline' },
}));
