import { memo } from 'react';
import { useAppSelector } from '../../hooks/store';
import { usePayForm } from '../../hooks/usePayForm';
import { useProviders } from '../../hooks/useProviders';
import { selectUser } from '../../store/selectors/account';
import Button from '../common/Button';
import Columns from '../common/Columns';
import PaydayPreview from '../pay/PaydayPreview';
import PayFields from '../pay/PayFields';
import SetupFrame, { type SetupPlace } from './SetupFrame';

interface Props {
  place: SetupPlace;
}

function PayStep({ place }: Props) {
  const form = usePayForm();
  const user = useAppSelector(selectUser);
  const canSignIn = useProviders().length > 0 && !user;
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
      <PaydayPreview form={form} />
      {canSignIn && (
        <Button
          variant="ghost"
          label="Already use Rotapenny? Sign in"
          onPress={place.onSignIn}
        />
      )}
    </SetupFrame>
  );
}

export default memo(PayStep);
