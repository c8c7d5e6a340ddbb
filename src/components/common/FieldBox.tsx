import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';

interface Props {
  focused?: boolean;
  invalid?: boolean;
  children: ReactNode;
}

function FieldBox({ focused, invalid, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.box, focused && styles.lit, invalid && styles.faulty]}>
      {children}
    </View>
  );
}

export default memo(FieldBox);

function ring(color: string) {
  return { borderColor: color, boxShadow: `0 0 0 1px ${color}` };
}

const useStyles = themedStyles(palette => ({
  box: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.field,
    backgroundColor: palette.card,
  },
  lit: ring(palette.link),
  faulty: ring(palette.danger),
}));
