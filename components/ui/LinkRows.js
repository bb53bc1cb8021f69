import { useNavigation } from '@react-navigation/native';

import { Column } from './layout.js';
import MenuRow from './MenuRow.js';

/** Menu rows that each open a `screen`. Falsy items are left out. */
export default function LinkRows({ links }) {
  const navigation = useNavigation();
  return (
    <Column gap="sm">
      {links.filter(Boolean).map(({ screen, params, ...row }) => (
        <MenuRow key={row.title} {...row} onPress={() => navigation.navigate(screen, params)} />
      ))}
    </Column>
  );
}
