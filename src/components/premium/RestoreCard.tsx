import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { errandBegan } from '../../store/slices/premium';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';

function RestoreCard() {
  const dispatch = useAppDispatch();
  const errand = useAppSelector(state => state.premium.errand);
  return (
    <Card>
      <Text variant="detail" tone="quiet">
        Bought Premium before, or paid for a subscription? Restoring uses the
        store account that paid, so you don’t need to sign in to Rotapenny.
      </Text>
      <Button
        compact
        variant="outline"
        icon={RotateCcw}
        label="Restore purchase"
        busy={errand === 'restore'}
        disabled={!!errand}
        onPress={() => dispatch(errandBegan('restore'))}
      />
    </Card>
  );
}

export default memo(RestoreCard);
