import { unblockEveryone, useBlockStore } from '../../stores/blocks.js';
import { counted } from '../../utils/text/phrases.js';
import Button from '../ui/Button.js';
import MenuRow from '../ui/MenuRow.js';

export default function BlockedRow() {
  const count = useBlockStore(({ reporters }) => reporters.length);
  if (count === 0) return null;
  return (
    <MenuRow icon="ban" title={counted(count, 'blocked reporter')}>
      <Button kind="link" title="Unblock" onPress={unblockEveryone} />
    </MenuRow>
  );
}
