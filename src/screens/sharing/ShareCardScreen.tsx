import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { memo } from 'react';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Columns from '../../components/common/Columns';
import Header from '../../components/common/Header';
import HeaderArrows from '../../components/common/HeaderArrows';
import Screen from '../../components/common/Screen';
import FreeWeeksQuestion from '../../components/sharing/FreeWeeksQuestion';
import OtherWays from '../../components/sharing/OtherWays';
import ShareOptions from '../../components/sharing/ShareOptions';
import WeekPicture from '../../components/sharing/WeekPicture';
import { rangeTitle } from '../../domain/dayWords';
import { weekWording } from '../../domain/rotaCode/shareWords';
import { useAppSelector } from '../../hooks/store';
import { useLayout } from '../../hooks/useLayout';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useOutgoingRota } from '../../hooks/useOutgoingRota';
import { SaveGateContext, useSaveGate } from '../../hooks/useSaveGate';
import { selectClock } from '../../store/selectors/surroundings';
import type { WayToSend } from '../../store/thunks/sharing';
import type { RootProps } from '../../types/navigation';

function ShareCardScreen({ route }: RootProps<'ShareCard'>) {
  const clock = useAppSelector(selectClock);
  const { isTablet, isWide } = useLayout();
  // An upright tablet has the height for a large picture, with the options under it.
  const isUpright = isTablet && !isWide;
  const { close } = useLeaveGuard(false);
  const { choices, choose, shared, ...outgoing } = useOutgoingRota(
    route.params.date,
  );
  const { gate, trySave } = useSaveGate();
  const send = (way: WayToSend) => trySave(() => outgoing.send(way));

  const header = (
    <Header
      title="Share rota"
      eyebrow={rangeTitle(shared)}
      onClose={close}
      actions={<HeaderArrows noun="week" onTurn={outgoing.moveByWeeks} />}
    />
  );

  const footer = (
    <>
      {!!outgoing.fault && <Banner kind="error" message={outgoing.fault} />}
      <Columns>
        <Button
          variant="outline"
          icon={Copy}
          label="Copy code"
          onPress={() => send('clipboard')}
        />
        <Button icon={Share2} label="Share" onPress={() => send('picture')} />
      </Columns>
    </>
  );

  const options = (
    <SaveGateContext value={gate}>
      <ShareOptions value={choices} lastDay={shared.to} onChange={choose} />
      <OtherWays onSend={send} />
    </SaveGateContext>
  );

  return (
    <Screen header={header} footer={footer} aside={!isUpright && options}>
      <WeekPicture
        ref={outgoing.drawing}
        wording={weekWording(shared, clock)}
      />
      {isUpright && options}
      {outgoing.question && (
        <FreeWeeksQuestion from={shared.from} {...outgoing.question} />
      )}
    </Screen>
  );
}

export default memo(ShareCardScreen);
