import { memo } from 'react';
import { useLayout } from '../../hooks/useLayout';
import Text from '../common/Text';

const PHONE = { longest: 18, smaller: 'heading' } as const;
const NARROW = { longest: 10, smaller: 'row' } as const;

interface Props {
  name: string;
}

/** A bill's or account's name in a header, smaller when it would crowd out the page. */
function NameHeading({ name }: Props) {
  const { isNarrow, isTablet } = useLayout();
  const { longest, smaller } = isNarrow ? NARROW : PHONE;
  const fits = isTablet || name.length <= longest;
  return (
    <Text role="heading" variant={fits ? 'title' : smaller} tone="onHeader">
      {name}
    </Text>
  );
}

export default memo(NameHeading);
