import useAction from '../../hooks/useAction.js';
import { confirm } from '../../stores/feedback.js';
import MenuRow from '../ui/MenuRow.js';

/** A row that removes something for good, after asking. */
export default function RemoveRow({ title, consequence, onRemove }) {
  const [remove] = useAction(async () => {
    const question = { icon: 'trash', title: `${title}?`, message: consequence, action: title };
    if (await confirm(question)) await onRemove();
  });
  return <MenuRow icon="trash" tone="danger" title={title} onPress={remove} />;
}
