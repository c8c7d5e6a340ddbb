import { memo } from 'react';
import Header from '../../components/common/Header';

function TodayScreen() {
  return <Header title="Today" />;
}

export default memo(TodayScreen);
