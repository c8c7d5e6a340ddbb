import { memo } from 'react';
import Card from '../../components/common/Card';
import Header from '../../components/common/Header';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import TopicTile from '../../components/common/TopicTile';
import { GUIDES } from '../../constants/helpGuides';
import { HELP_TOPICS } from '../../types/help';
import type { RootProps } from '../../types/navigation';

function HelpScreen({ navigation }: RootProps<'Help'>) {
  return (
    <Screen header={<Header title="Help guides" onBack={navigation.goBack} />}>
      <Card divided>
        {HELP_TOPICS.map(topic => (
          <ListRow
            key={topic}
            title={GUIDES[topic].title}
            detail={GUIDES[topic].summary}
            leading={<TopicTile topic={topic} />}
            onPress={() => navigation.navigate('HelpGuide', { topic })}
          />
        ))}
      </Card>
    </Screen>
  );
}

export default memo(HelpScreen);
