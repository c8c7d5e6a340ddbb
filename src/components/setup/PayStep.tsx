import { memo } from 'react';
import { usePayForm } from '../../hooks/usePayForm';
import Button from '../common/Button';
import Columns from '../common/Columns';
import PayFields from '../pay/PayFields';
import SetupFrame, { type SetupPlace } from './SetupFrame';

interface Props {
  place: SetupPlace;
}

function PayStep({ place }: Props) {
  const form = usePayForm();
  return (
    <SetupFrame
      place={place}
      question="Welcome. When’s payday?"
      purpose="We’ll mark it on your calendar and add up the bills due before it."
      footer={
        <Columns weights={[2, 3]}>
          <Button variant="outline" label="Not now" onPress={place.onNext} />
          <Button label="Save payday" onPress={form.saveThen(place.onNext)} />
        </Columns>
      }
    >
      <PayFields form={form} />
    </SetupFrame>
  );
}

export default memo(PayStep);
