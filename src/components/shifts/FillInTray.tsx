import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../../constants/layout';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../hooks/useTheme';
import Button from '../common/Button';
import IconButton from '../common/IconButton';

interface Props {
  besideMonth: boolean;
  saveLabel: string;
  canSave: boolean;
  canUndo: boolean;
  onSave(): void;
  onUndo(): void;
  children: ReactNode;
}

/** The panel that holds Fill in's palette, over Undo and Save. */
function FillInTray({
  besideMonth,
  saveLabel,
  canSave,
  canUndo,
  onSave,
  onUndo,
  children,
}: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { isNarrow, isWide } = useLayout();
  const undo = {
    icon: Undo2,
    label: 'Undo',
    disabled: !canUndo,
    onPress: onUndo,
  };
  return (
    <View
      style={[
        styles.tray,
        besideMonth ? styles.beside : styles.below,
        isWide && styles.slim,
        { paddingBottom: Math.max(bottom, SPACE.md) },
      ]}
    >
      {children}
      <View style={styles.buttons}>
        {isNarrow ? (
          <IconButton {...undo} variant="tinted" />
        ) : (
          <View style={styles.undo}>
            <Button {...undo} variant="outline" repeats />
          </View>
        )}
        <View style={styles.rest}>
          <Button
            label={saveLabel}
            compact={isNarrow}
            disabled={!canSave}
            onPress={onSave}
          />
        </View>
      </View>
    </View>
  );
}

export default memo(FillInTray);

const useStyles = themedStyles(palette => ({
  tray: {
    paddingHorizontal: SPACE.md,
    backgroundColor: palette.card,
    boxShadow: `0 0 0 1px ${palette.hairline}`,
  },
  below: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  beside: {
    width: 390,
    maxWidth: '48%',
    margin: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  slim: { width: 300 },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
  undo: { minWidth: '38%' },
  rest: { flex: 1 },
}));
