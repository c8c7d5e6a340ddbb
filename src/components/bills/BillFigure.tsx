import { memo } from 'react';
import { SIZE } from '../../constants/layout';
import type { Ledger } from '../../types/money';
import HeaderLead from '../common/HeaderLead';
import Text from '../common/Text';
import Figure from '../money/Figure';
import BillLogo from './BillLogo';

interface Props {
  bill: Ledger['bill'];
  caption: string;
  sum: string;
  meaning: string;
}

/** A header's sum, beside the logo of the bill that it belongs to. */
function BillFigure({ bill, caption, sum, meaning }: Props) {
  return (
    <HeaderLead tile={<BillLogo bill={bill} size={SIZE.touch} />}>
      <Text variant="detail" tone="onHeaderQuiet">
        {caption}
      </Text>
      <Figure sum={sum} meaning={meaning} />
    </HeaderLead>
  );
}

export default memo(BillFigure);
