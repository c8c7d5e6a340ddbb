import { memo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectToday } from '../../store/selectors/surroundings';
import {
  selectOutboxSize,
  selectSyncQuestion,
} from '../../store/selectors/sync';
import {
  questionPutOff,
  questionTakenUp,
  syncAnswered,
} from '../../store/slices/sync';
import { toastShown } from '../../store/slices/toast';
import { signOut } from '../../store/thunks/account';
import type { SyncAnswer } from '../../types/sync';
import ChoiceSheet from '../common/ChoiceSheet';
import LossDialog from './LossDialog';
import { sheetFor } from './questionSheets';

/** Asks what a first sync needs to know, over whichever screen is showing. */
function SyncQuestions() {
  const dispatch = useAppDispatch();
  const question = useAppSelector(selectSyncQuestion);
  const today = useAppSelector(selectToday);
  const unsynced = useAppSelector(selectOutboxSize);
  const [confirming, setConfirming] = useState(false);

  async function reply(answer: SyncAnswer | 'signOut') {
    const erases = question?.about === 'otherAccount' && answer === 'account';
    if (answer === 'signOut') {
      const trouble = await dispatch(signOut('keep'));
      if (trouble) {
        dispatch(toastShown(trouble));
      }
    } else if (erases && unsynced > 0) {
      setConfirming(true);
    } else {
      dispatch(syncAnswered(answer));
    }
  }

  function settle(isErasing: boolean) {
    setConfirming(false);
    dispatch(isErasing ? syncAnswered('account') : questionTakenUp());
  }

  if (confirming) {
    return (
      <LossDialog
        unsynced={unsynced}
        onConfirm={() => settle(true)}
        onCancel={() => settle(false)}
      />
    );
  }
  if (!question) {
    return null;
  }
  const { options, ...words } = sheetFor(question, today, unsynced);
  return (
    <ChoiceSheet
      key={question.about}
      {...words}
      choices={options.map(({ answer, ...choice }) => ({
        ...choice,
        onPress: () => reply(answer),
      }))}
      onClose={() => dispatch(questionPutOff())}
    />
  );
}

export default memo(SyncQuestions);
