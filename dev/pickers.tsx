import { useState } from 'react';
import type {
  PickerServices,
  PickerTriggerProps,
} from '../src/services/pickers';

// The real input lies unseen over the field's face, and shows itself only
// while someone types into it.
const CSS = `
.picker { position: relative; display: grid; grid-template-columns: 100%; border-radius: 12px; }
.picker:focus-within { outline: 2px solid #6366F1; outline-offset: -1px; }
.picker input {
  position: absolute; inset: 0; width: 100%; height: 100%; box-sizing: border-box;
  padding: 0 14px; border: 0; border-radius: inherit; outline: 0;
  font: 15px Figtree-Regular; opacity: 0; cursor: pointer;
}
.picker input[data-typing='true'] { opacity: 1; }
`;

function PickerTrigger({
  mode,
  label,
  value,
  min,
  max,
  scheme,
  onChange,
  children,
}: PickerTriggerProps) {
  const [typing, setTyping] = useState(false);
  const [unfinished, setUnfinished] = useState<string>();

  return (
    <div className="picker" style={{ colorScheme: scheme }}>
      <style href="picker" precedence="default">
        {CSS}
      </style>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={unfinished ?? value ?? ''}
        min={min}
        max={max}
        data-typing={typing}
        onClick={event => event.currentTarget.showPicker()}
        onKeyDown={() => setTyping(true)}
        onChange={({ target }) => {
          const isWhole = target.value !== '' && target.validity.valid;
          setUnfinished(isWhole ? undefined : target.value);
          if (target.value !== '') {
            onChange(target.value);
          }
        }}
        onBlur={() => {
          setTyping(false);
          setUnfinished(undefined);
        }}
      />
    </div>
  );
}

export const browserPickers: PickerServices = { PickerTrigger };
