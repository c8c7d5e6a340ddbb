import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { useKeepInView } from '../../hooks/useKeepInView';
import Text from './Text';

export interface FieldWords {
  label: string;
  error?: string;
  hint?: string;
  /** Only a screen reader is given the label. */
  hideLabel?: boolean;
}

interface Props extends FieldWords {
  focused?: boolean;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
function Field({
  label,
  error,
  hint,
  hideLabel,
  focused = false,
  children,
}: Props) {
  const field = useKeepInView(focused, error);
  return (
    <View ref={field} collapsable={false} style={styles.block}>
      {!hideLabel && (
        <Text
          aria-hidden
          variant="detailStrong"
          tone="quiet"
          style={styles.caption}
        >
          {label}
        </Text>
      )}
      {children}
      {!!error && (
        <Text role="alert" variant="detailStrong" tone="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="detail" tone="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}

export default memo(Field);

const styles = StyleSheet.create({
  block: { gap: SPACE.sm },
  caption: { paddingTop: SPACE.xxs },
});
