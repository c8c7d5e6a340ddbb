import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  onHeader?: boolean;
}

function ProgressBar({ value, label, onHeader }: Props) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.groove, onHeader && styles.glass]}
    >
      <View
        style={[
          styles.reached,
          onHeader && styles.bright,
          { width: `${percent}%` },
        ]}
      />
    </View>
  );
}

export default memo(ProgressBar);

const useStyles = themedStyles(palette => ({
  groove: {
    height: 8,
    borderRadius: RADIUS.round,
    backgroundColor: palette.hairline,
  },
  reached: {
    flex: 1,
    borderRadius: RADIUS.round,
    backgroundColor: palette.accent,
  },
  glass: { backgroundColor: palette.headerGlass },
  bright: { backgroundColor: palette.tabOn },
}));
