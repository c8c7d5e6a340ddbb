import { memo } from 'react';
import FormScreen from '../../components/common/FormScreen';
import PayFields from '../../components/pay/PayFields';
import PaydayPreview from '../../components/pay/PaydayPreview';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePayForm } from '../../hooks/usePayForm';

function PayScheduleScreen() {
  const form = usePayForm();
  const guard = useLeaveGuard(form.dirty);
  return (
    <FormScreen
      title="Pay schedule"
      guard={guard}
      saveLabel="Save payday"
      onSave={form.saveThen(guard.leave)}
      aside={<PaydayPreview form={form} />}
    >
      <PayFields form={form} />
    </FormScreen>
  );
}

export default memo(PayScheduleScreen);
