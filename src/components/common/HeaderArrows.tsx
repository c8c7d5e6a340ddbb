import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import IconButton from './IconButton';

interface Props {
  /** What is turned, such as "month". */
  noun: string;
  /** 1 for the next, -1 for the one before. */
  onTurn(count: number): void;
  onPressIn?(count: number): void;
}

function HeaderArrows({ noun, onTurn, onPressIn }: Props) {
  return (
    <>
      <IconButton
        variant="header"
        icon={ChevronLeft}
        label={`Previous ${noun}`}
        onPressIn={() => onPressIn?.(-1)}
        onPress={() => onTurn(-1)}
      />
      <IconButton
        variant="header"
        icon={ChevronRight}
        label={`Next ${noun}`}
        onPressIn={() => onPressIn?.(1)}
        onPress={() => onTurn(1)}
      />
    </>
  );
}

export default memo(HeaderArrows);
