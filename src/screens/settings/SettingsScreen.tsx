import { memo } from 'react';
import Header from '../../components/common/Header';

function SettingsScreen() {
  return <Header title="Settings" />;
}

export default memo(SettingsScreen);
