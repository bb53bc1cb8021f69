import { DateTime } from 'luxon';

import { FONTS, RADIUS, SPACE } from '../../constants/theme.js';
import { inKnoxville, KNOXVILLE_ZONE } from '../../functions/domain/time.js';

export default function DateTimeInput({ mode, label, value, palette, onChange }) {
  const moment = inKnoxville(value);
  const shown = { date: moment.toISODate(), time: moment.toFormat('HH:mm') };

  function handleChange({ target }) {
    const { date, time } = { ...shown, [mode]: target.value };
    const typed = DateTime.fromISO(`${date}T${time}`, { zone: KNOXVILLE_ZONE });
    if (typed.isValid) onChange(typed.toMillis());
  }

  const style = {
    flex: 1,
    minWidth: 100,
    height: 46,
    padding: `0 ${SPACE.md}px`,
    border: `1px solid ${palette.line}`,
    borderRadius: RADIUS.control,
    background: palette.card,
    color: palette.text,
    colorScheme: palette.isDark ? 'dark' : 'light',
    font: `16px ${FONTS.regular}`,
  };
  return (
    <input
      type={mode}
      aria-label={label}
      value={shown[mode]}
      onChange={handleChange}
      style={style}
    />
  );
}
