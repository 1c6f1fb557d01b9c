import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';

import { Button } from '../../src/components/ui/Button';
import { TextField } from '../../src/components/ui/TextField';

const PATTERN_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Takes the date or the time as typed text. */
export function FakeDateTimePicker({ mode, value, onConfirm }) {
  const pattern = PATTERN_BY_MODE[mode];
  const [text, setText] = useState(format(value, pattern));
  return (
    <>
      <TextField label="Picker value" value={text} onChangeText={setText} />
      <Button
        label="Done"
        variant="secondary"
        onPress={() => onConfirm(parse(text, pattern, value))}
      />
    </>
  );
}
