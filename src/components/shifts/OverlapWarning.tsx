import { memo } from 'react';
import Banner from '../common/Banner';

interface Props {
  note?: string;
}

function OverlapWarning({ note }: Props) {
  return note ? (
    <Banner kind="warning" message={`${note}. You can still save it.`} />
  ) : null;
}

export default memo(OverlapWarning);
