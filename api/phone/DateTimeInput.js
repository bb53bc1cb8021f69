import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { KNOXVILLE_ZONE } from '../../functions/domain/time.js';

/** iOS has an inline control. Android has a dialog, opened by what `renderButton(open)` draws. */
export default function DateTimeInput({ mode, label, value, palette, onChange, renderButton }) {
  const options = {
    mode,
    value: new Date(value),
    timeZoneName: KNOXVILLE_ZONE,
    onValueChange: (_event, date) => onChange(date.getTime()),
  };
  if (Platform.OS === 'android') return renderButton(() => DateTimePickerAndroid.open(options));
  return (
    <DateTimePicker
      {...options}
      display="compact"
      accessibilityLabel={label}
      accentColor={palette.link}
      themeVariant={palette.isDark ? 'dark' : 'light'}
    />
  );
}
