import { memo } from 'react';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import GuideList from '../../components/help/GuideList';
import { HELP_TOPICS } from '../../types/help';
import type { RootProps } from '../../types/navigation';

function HelpScreen({ navigation }: RootProps<'Help'>) {
  return (
    <Screen header={<Header title="Help guides" onBack={navigation.goBack} />}>
      <GuideList
        topics={HELP_TOPICS}
        onOpen={topic => navigation.navigate('HelpGuide', { topic })}
      />
    </Screen>
  );
}

export default memo(HelpScreen);
