import { memo } from 'react';
import { TONES } from '../../constants/colors';
import IconTile from './IconTile';

interface Props {
  /** The currency's sign, such as "£" or "kr". */
  symbol: string;
  size?: number;
}

function Coin({ symbol, size = 16 }: Props) {
  return (
    <IconTile
      round
      size={size}
      letter={symbol}
      letterShare={Math.min(0.64, 1 / symbol.length)}
      tone={TONES.coin}
    />
  );
}

export default memo(Coin);
