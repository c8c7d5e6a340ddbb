import { memo } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useSyncOnReturn } from '../../hooks/useSyncOnReturn';
import { questionPutOff, questionTakenUp } from '../../store/slices/account';
import { toastShown } from '../../store/slices/toast';
import { selectSyncQuestion } from '../../store/sync/selectors';
import { answerSyncQuestion } from '../../store/sync/thunks';
import { signOut } from '../../store/thunks/account';
import type { SyncAnswer } from '../../types/sync';
import ChoiceSheet from '../common/ChoiceSheet';
import { sheetFor } from './questionSheets';

/** Asks what a first sync needs to know, over whichever screen is showing. */
function SyncQuestions() {
  const dispatch = useAppDispatch();
  const question = useAppSelector(selectSyncQuestion);
  const isPutOff = useAppSelector(state => state.account.questionPutOff);
  useSyncOnReturn();

  async function reply(answer: SyncAnswer | 'signOut') {
    dispatch(questionTakenUp());
    if (answer !== 'signOut') {
      dispatch(answerSyncQuestion(answer));
      return;
    }
    const trouble = await dispatch(signOut('keep'));
    if (trouble) {
      dispatch(toastShown(trouble));
    }
  }

  if (!question || isPutOff) {
    return null;
  }
  const { options, ...words } = sheetFor(question);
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
