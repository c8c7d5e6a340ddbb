import { memo } from 'react';
import Text from '../common/Text';

/** The most characters that the smallest phone fits on a line, with large text. */
const LONGEST_FIGURE = 10;

interface Props {
  sum: string;
  /** Read out after the sum, such as "due before payday". */
  meaning: string;
  tone?: 'text' | 'onHeader';
}

/** A screen's main sum, set smaller where it would otherwise break in two. */
function Figure({ sum, meaning, tone = 'onHeader' }: Props) {
  return (
    <Text
      role="heading"
      aria-label={`${sum} ${meaning}`}
      variant={sum.length > LONGEST_FIGURE ? 'title' : 'figure'}
      tone={tone}
    >
      {sum}
    </Text>
  );
}

export default memo(Figure);
