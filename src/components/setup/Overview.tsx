import { memo } from 'react';
import Text from '../common/Text';
import GuideList from '../help/GuideList';

const TOPICS = ['shifts', 'people', 'paydays', 'backup'] as const;

/** Ends setup where there is no sign-in to offer. */
function Overview() {
  return (
    <>
      <GuideList topics={TOPICS} />
      <Text variant="detail" tone="quiet" centred>
        Settings has a help guide for each.
      </Text>
    </>
  );
}

export default memo(Overview);
