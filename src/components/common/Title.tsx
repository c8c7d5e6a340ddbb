import { memo } from 'react';
import { useLayout } from '../../hooks/useLayout';
import Text from './Text';

/** A title with more letters, such as a long name that the user typed, is set smaller. */
const LONGEST_PLAIN = 28;

interface Props {
  children: string;
  tone?: 'onHeader';
}

/** The title of a screen or a sheet. */
function Title({ children, tone }: Props) {
  const { titleGrowth } = useLayout();
  return (
    <Text
      role="heading"
      variant={children.length > LONGEST_PLAIN ? 'heading' : 'title'}
      tone={tone}
      maxFontSizeMultiplier={titleGrowth}
    >
      {children}
    </Text>
  );
}

export default memo(Title);
