import { memo } from 'react';
import Header from '../../components/common/Header';

function SetupScreen() {
  return <Header title="Setup" />;
}

export default memo(SetupScreen);
