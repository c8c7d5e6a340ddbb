import { memo } from 'react';
import { dayAt } from '../../domain/days';
import { shortDay } from '../../domain/dayWords';
import type { ImportPlan } from '../../domain/rotaCode/importPlan';
import { daysInWords } from '../../domain/rotaCode/importWords';
import type { DayRange } from '../../types/days';
import Banner from '../common/Banner';

interface Props {
  plan: ImportPlan;
  range: DayRange;
}

/** The reasons to think twice before importing. */
function ImportNotices({ plan, range }: Props) {
  return (
    <>
      {plan.isOwnCode && (
        <Banner
          kind="warning"
          title="This is your own code"
          message="Importing it shows your shifts as somebody else’s. Your own rota stays as it is."
        />
      )}
      {plan.newerSentAt !== undefined && (
        <Banner
          kind="warning"
          title="This is an older code"
          message={`You already have a newer one for these days, sent on ${shortDay(dayAt(plan.newerSentAt))}.`}
        />
      )}
      {plan.handEdits.length > 0 && (
        <Banner
          kind="warning"
          title="This replaces your own edits"
          message={`What you entered by hand on ${daysInWords(plan.handEdits, range)} will follow the code instead.`}
        />
      )}
    </>
  );
}

export default memo(ImportNotices);
