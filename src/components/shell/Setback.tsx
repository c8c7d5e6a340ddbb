import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Header from '../common/Header';
import Screen from '../common/Screen';

interface Props {
  title: string;
  message: string;
  onRetry?: () => void;
}

/** Stands in for the whole app when it cannot go on. */
function Setback({ title, message, onRetry }: Props) {
  return (
    <Screen header={<Header title="Rotapenny" />}>
      <EmptyState icon={TriangleAlert} title={title} message={message}>
        {onRetry && <Button label="Try again" onPress={onRetry} />}
      </EmptyState>
    </Screen>
  );
}

export default memo(Setback);
