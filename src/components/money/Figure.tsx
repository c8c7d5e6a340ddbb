import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import Text from '../common/Text';

/** The most characters that the smallest phone fits on a line, with large text. */
const LONGEST_FIGURE = 9;

interface Props {
  sum: string;
  /** Read out after the sum, such as "due before payday". */
  meaning: string;
  tone?: 'text' | 'onHeader';
}

/** A screen's main sum, set smaller where it would otherwise break in two. */
function Figure({ sum, meaning, tone = 'onHeader' }: Props) {
  const fits = useLayout().isTablet || sum.length <= LONGEST_FIGURE;
  return (
    <Text
      role="heading"
      aria-label={`${sum} ${meaning}`}
      variant={fits ? 'figure' : 'title'}
      tone={tone}
      style={styles.wrapping}
    >
      {sum}
    </Text>
  );
}

export default memo(Figure);

const styles = StyleSheet.create({
  wrapping: { flexShrink: 1 },
});
