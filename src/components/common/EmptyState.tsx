import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import Text from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

function EmptyState({ icon: Icon, title, message, children }: Props) {
  const styles = useStyles();
  const palette = useTheme();
  return (
    <View style={styles.block}>
      <View style={styles.halo}>
        <Icon size={40} strokeWidth={1.6} color={palette.link} />
      </View>
      <Text role="heading" variant="heading" centred>
        {title}
      </Text>
      <Text tone="quiet" centred>
        {message}
      </Text>
      {!!children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

export default memo(EmptyState);

const useStyles = themedStyles(palette => ({
  block: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
  },
  halo: {
    width: 88,
    height: 88,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: palette.tint,
  },
  buttons: { gap: SPACE.md, paddingTop: SPACE.md },
}));
