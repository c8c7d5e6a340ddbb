import { memo } from 'react';
import Header from '../../components/common/Header';

function MoneyScreen() {
  return <Header title="Money" />;
}

export default memo(MoneyScreen);
