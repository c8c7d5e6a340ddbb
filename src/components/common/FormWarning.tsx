import { memo } from 'react';
import Banner from './Banner';

interface Props {
  note?: string;
}

/** Something odd in a form, which does not stop Save. */
function FormWarning({ note }: Props) {
  return note ? (
    <Banner kind="warning" message={`${note}. You can still save it.`} />
  ) : null;
}

export default memo(FormWarning);
