import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { memo } from 'react';
import { logoFor } from '../../constants/billLooks';
import { initialOf } from '../../domain/words';
import IconTile from '../common/IconTile';

interface Props {
  bill: { name: string; logoKey: string };
  size?: number;
}

function BillLogo({ bill, size }: Props) {
  const letter = initialOf(bill.name.trim());
  const { tone, icon = letter ? undefined : ReceiptText } = logoFor(
    bill.logoKey,
  );
  return <IconTile icon={icon} letter={letter} tone={tone} size={size} />;
}

export default memo(BillLogo);
