import { memo } from 'react';
import Header from '../../components/common/Header';

function CalendarScreen() {
  return <Header title="Calendar" />;
}

export default memo(CalendarScreen);
